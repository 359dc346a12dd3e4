import { advancePayloadSchema } from '@rekan/rules/schemas/payloads';
import { findActingIdentity } from '../../approvals/eligibility.js';
import { createRecordForRequest, sumOpenBalances } from '../../finance/records.js';

// Financial records are closed to approvers, so one sees the total only until they have decided.
const canSeeOwedTotal = (caller, { memberId, steps }) =>
    caller.isHrAdmin ||
    caller.member.id === memberId ||
    steps.some(step => step.decision === 'pending' && findActingIdentity(caller, step));

export const advanceType = {
    payloadSchema: advancePayloadSchema,
    getQuantity: request => request.payload.amount,
    validate: ({ caller }) => ({ currency: caller.org.currency }),

    applyApproval(context, request, requester) {
        const { amount, repaymentMonths } = request.payload;
        return createRecordForRequest(context, request, requester, {
            kind: 'advance',
            amount,
            repaymentMonths,
        });
    },

    async loadInsights(context, request) {
        if (request.status !== 'pending' || !canSeeOwedTotal(context.caller, request)) {
            return {};
        }
        return { owed: await sumOpenBalances(context, { memberId: request.memberId, kind: 'advance' }) };
    },
};
