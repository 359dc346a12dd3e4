import { sumAmounts } from '@rekan/rules/money';
import { Refusal } from '@rekan/rules/refusal';
import { reimbursementPayloadSchema } from '@rekan/rules/schemas/payloads';
import { createRecordForRequest } from '../../finance/records.js';

const findApprovedTrip = ({ db }, { memberId, payload }) =>
    db('requests')
        .where({ id: payload.travelRequestId, memberId, type: 'travel', status: 'approved' })
        .first('id', 'payload', 'details');

export const reimbursementType = {
    payloadSchema: reimbursementPayloadSchema,
    listFileIds: ({ items }) => (Array.isArray(items) ? items.map(item => item.attachmentId) : []),
    getQuantity: request => request.details.total,

    async validate(context, request) {
        const { items, travelRequestId } = request.payload;
        if (travelRequestId && !(await findApprovedTrip(context, request))) {
            throw new Refusal('unknown_trip', { field: 'travelRequestId' });
        }
        return { total: sumAmounts(items.map(item => item.amount)), currency: context.caller.org.currency };
    },

    applyApproval: (context, request, requester) =>
        createRecordForRequest(context, request, requester, {
            kind: 'reimbursement',
            amount: request.details.total,
        }),

    async loadInsights(context, request) {
        if (!request.payload.travelRequestId) {
            return {};
        }
        const {
            id,
            payload,
            details: { currency },
        } = await findApprovedTrip(context, request);
        const claims = await context
            .db('requests')
            .where({ memberId: request.memberId, type: 'reimbursement' })
            .whereIn('status', ['pending', 'approved'])
            .whereJsonSupersetOf('payload', { travelRequestId: id })
            .whereJsonSupersetOf('details', { currency })
            .pluck('details');
        const claimed = sumAmounts(claims.map(claim => claim.total));
        return {
            trip: {
                destination: payload.destination,
                estimatedCost: payload.estimatedCost,
                claimed,
                currency,
            },
        };
    },
};
