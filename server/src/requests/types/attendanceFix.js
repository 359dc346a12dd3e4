import { attendanceFixPayloadSchema } from '@rekan/rules/schemas/payloads';
import { correctAttendance, planCorrection } from '../../attendance/corrections.js';

// A fix only sets times: one that it leaves empty stays as recorded.
const getRequestedTimes = ({ clockIn, clockOut }) => ({
    clockIn: clockIn ?? undefined,
    clockOut: clockOut ?? undefined,
});

const planFix = (context, { payload }, requester) =>
    planCorrection(context, requester, payload.date, getRequestedTimes(payload));

export const attendanceFixType = {
    payloadSchema: attendanceFixPayloadSchema,
    getDateRange: ({ date }) => ({ startDate: date, endDate: date }),

    async validate(context, request, requester) {
        const { record } = await planFix(context, request, requester);
        return {
            timeZone: requester.schedule.timeZone,
            recordedClockIn: record?.clockIn ?? null,
            recordedClockOut: record?.clockOut ?? null,
        };
    },

    verifyApproval: planFix,

    applyApproval: async (context, request, requester) =>
        correctAttendance(
            context,
            requester,
            await planFix(context, request, requester),
            request.payload.reason,
        ),
};
