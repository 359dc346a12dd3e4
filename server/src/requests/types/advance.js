import { advancePayloadSchema } from '@rekan/rules/schemas/payloads';
import { createRecordForRequest, sumOpenBalances } from '../../finance/records.js';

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

    // An approver sees what the requester owes only while there is a decision to make.
    loadInsights: async (context, { status, memberId }) =>
        status === 'pending' ? { owed: await sumOpenBalances(context, { memberId, kind: 'advance' }) } : {},
};
