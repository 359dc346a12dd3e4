import { getYear } from '@rekan/rules/dates';
import { getDateInZone } from '@rekan/rules/timeZones';
import { applyHolidaysToAttendance } from '../attendance/daysOff.js';
import { releaseLeaveOnHolidays } from '../leave/leaveDays.js';

export const selectHolidaysOfYear = ({ db, orgId }, year) =>
    db('holidays')
        .where({ orgId })
        .whereBetween('date', [`${year}-01-01`, `${year}-12-31`]);

/** Records the effects of newly inserted `holidays` on leave and attendance. */
export const applyNewHolidays = async (context, holidays) => {
    const dates = holidays.map(holiday => holiday.date);
    await releaseLeaveOnHolidays(context, dates);
    await applyHolidaysToAttendance(context, dates);
    for (const { id, date, name } of holidays) {
        context.outbox.addAuditEntry('holiday.created', { refId: id, after: { date, name } });
    }
};

/** Returns the first of this year and the next that has no holidays, or null. */
export const findYearWithoutHolidays = async context => {
    const currentYear = getYear(getDateInZone(context.now, context.caller.org.timeZone));
    for (const year of [currentYear, currentYear + 1]) {
        if (!(await selectHolidaysOfYear(context, year).first('id'))) {
            return year;
        }
    }
    return null;
};
