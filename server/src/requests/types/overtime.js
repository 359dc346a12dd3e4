import { countOvertimeMinutes, doTimesOverlap, MAX_DAILY_OVERTIME_MINUTES } from '@rekan/rules/overtime';
import { Refusal } from '@rekan/rules/refusal';
import { isWorkingDay } from '@rekan/rules/schedule';
import { overtimePayloadSchema } from '@rekan/rules/schemas/payloads';
import { sumBy } from 'es-toolkit';
import { listOvertime, sumWeekOvertimeMinutes } from '../../attendance/overtime.js';

const getDateRange = ({ date }) => ({ startDate: date, endDate: date });

export const overtimeType = {
    payloadSchema: overtimePayloadSchema,
    getDateRange,
    getQuantity: request => request.details.minutes / 60,

    async validate(context, { payload }, requester) {
        const sameDayOvertime = await listOvertime(context, requester.id, getDateRange(payload));
        const overlapping = sameDayOvertime.find(other => doTimesOverlap(other, payload));
        if (overlapping) {
            throw new Refusal('overtime_overlap', { field: 'startTime', params: overlapping });
        }
        if (sumBy([...sameDayOvertime, payload], countOvertimeMinutes) > MAX_DAILY_OVERTIME_MINUTES) {
            throw new Refusal('overtime_too_long', { field: 'endTime' });
        }
        return {
            minutes: countOvertimeMinutes(payload),
            workingDay: isWorkingDay(requester.schedule, payload.date),
        };
    },

    loadInsights: async (context, { memberId, payload }) => ({
        weekMinutes: await sumWeekOvertimeMinutes(context, memberId, payload.date),
    }),
};
