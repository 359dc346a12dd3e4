import { countOvertimeMinutes, getWeekRange } from '@rekan/rules/overtime';
import { sumBy } from 'es-toolkit';

/** Returns the payloads of the member's pending and approved overtime in a date range. */
export const listOvertime = ({ db }, memberId, { startDate, endDate }) =>
    db('requests')
        .where({ memberId, type: 'overtime' })
        .whereIn('status', ['pending', 'approved'])
        .whereBetween('endDate', [startDate, endDate])
        .pluck('payload');

export const sumWeekOvertimeMinutes = async (context, memberId, date) =>
    sumBy(await listOvertime(context, memberId, getWeekRange(date)), countOvertimeMinutes);
