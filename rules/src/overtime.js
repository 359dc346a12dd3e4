import { addDaysToDate, getWeekday } from './dates.js';

export const MAX_DAILY_OVERTIME_MINUTES = 4 * 60;
export const WEEKLY_OVERTIME_WARNING_MINUTES = 18 * 60;

const toMinutes = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const countOvertimeMinutes = ({ startTime, endTime }) => toMinutes(endTime) - toMinutes(startTime);

export const doTimesOverlap = (first, second) =>
    first.startTime < second.endTime && second.startTime < first.endTime;

/** Returns the Monday and the Sunday of `date`'s week. */
export const getWeekRange = date => {
    const startDate = addDaysToDate(date, 1 - getWeekday(date));
    return { startDate, endDate: addDaysToDate(startDate, 6) };
};
