import { travelPayloadSchema } from '@rekan/rules/schemas/payloads';
import { clearAbsences } from '../../attendance/daysOff.js';
import { listOthersAway } from '../../people/away.js';

export const travelType = {
    payloadSchema: travelPayloadSchema,
    getDateRange: payload => payload,
    getQuantity: request => request.payload.estimatedCost,
    validate: ({ caller }) => ({ currency: caller.org.currency }),
    applyApproval: (context, { memberId, payload }) => clearAbsences(context, memberId, payload),

    loadInsights: async (context, { status, payload }, requester) =>
        status === 'pending' ? { othersAway: await listOthersAway(context, requester, payload) } : {},
};
