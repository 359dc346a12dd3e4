// A schedule is what applies to a member: {timeZone, workStart, workEnd, workDays, graceMinutes,
// holidays, officeLat, officeLng, radiusM}.
import { addDaysToDate, getWeekday, listDates } from './dates.js';
import { getDateInZone, HOUR_MS, toInstant } from './timeZones.js';

const CLOCK_OUT_CUTOFF_MS = 3 * HOUR_MS;

export const isWorkingDay = (schedule, date) =>
    schedule.workDays.includes(getWeekday(date)) && !schedule.holidays.includes(date);

export const listWorkingDays = (schedule, startDate, endDate) =>
    listDates(startDate, endDate).filter(date => isWorkingDay(schedule, date));

/**
 * Returns the shift that starts on `date`. A clock-in belongs to it until `clockInDeadline`, halfway to
 * the next shift, and a clock-out can close its record until `clockOutDeadline`.
 */
export const getShift = (schedule, date) => {
    const { timeZone, workStart, workEnd } = schedule;
    const nextDate = addDaysToDate(date, 1);
    const endsAt = toInstant(workEnd > workStart ? date : nextDate, workEnd, timeZone);
    const nextStartsAt = toInstant(nextDate, workStart, timeZone);
    return {
        date,
        workingDay: isWorkingDay(schedule, date),
        startsAt: toInstant(date, workStart, timeZone),
        endsAt,
        clockInDeadline: new Date((endsAt.getTime() + nextStartsAt.getTime()) / 2),
        clockOutDeadline: new Date(Math.max(endsAt, nextStartsAt - CLOCK_OUT_CUTOFF_MS)),
    };
};

export const findNearestShift = (schedule, instant) => {
    const localDate = getDateInZone(instant, schedule.timeZone);
    let shift = getShift(schedule, addDaysToDate(localDate, -1));
    while (instant >= shift.clockInDeadline) {
        shift = getShift(schedule, addDaysToDate(shift.date, 1));
    }
    return shift;
};

export const addWorkingDays = (schedule, date, dayCount) => {
    let result = date;
    for (let remaining = dayCount; remaining > 0;) {
        result = addDaysToDate(result, 1);
        remaining -= isWorkingDay(schedule, result) ? 1 : 0;
    }
    return result;
};
