// A range is {from, to}, and includes both dates.
import { addDaysToDate, addMonthsToMonth, countDates, getMonth } from './dates.js';

const SHORTEST_MONTH_DAYS = 28;

const getDayOfMonth = date => Number(date.slice(8));

/** Returns the month-long range that starts on `startDay` (1 to 28) of a month and contains `date`. */
export const getCutOffRange = (date, startDay) => {
    const startMonth = addMonthsToMonth(getMonth(date), getDayOfMonth(date) < startDay ? -1 : 0);
    const getStartDate = month => `${month}-${String(startDay).padStart(2, '0')}`;
    return {
        from: getStartDate(startMonth),
        to: addDaysToDate(getStartDate(addMonthsToMonth(startMonth, 1)), -1),
    };
};

/** Returns the range before (`step` -1) or after (`step` 1) this one. A month-long range keeps its cut-off. */
export const shiftRange = ({ from, to }, step) => {
    const startDay = getDayOfMonth(from);
    if (startDay <= SHORTEST_MONTH_DAYS && getCutOffRange(from, startDay).to === to) {
        return getCutOffRange(addDaysToDate(step > 0 ? to : from, step), startDay);
    }
    const dayCount = step * countDates(from, to);
    return { from: addDaysToDate(from, dayCount), to: addDaysToDate(to, dayCount) };
};
