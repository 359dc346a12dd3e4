import { listWorkingDays } from '@rekan/rules/schedule';
import { remoteWorkPayloadSchema } from '@rekan/rules/schemas/payloads';

export const remoteWorkType = {
    payloadSchema: remoteWorkPayloadSchema,
    getDateRange: payload => payload,
    getQuantity: request => request.details.days,

    validate: (_context, { payload }, requester) => ({
        days: listWorkingDays(requester.schedule, payload.startDate, payload.endDate).length,
    }),
};
