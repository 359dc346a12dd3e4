import { getYear } from './dates.js';
import { listWorkingDays } from './schedule.js';

/** Returns one {date, portion} for each working day that the leave covers. */
export const listLeaveDays = (schedule, { startDate, endDate, halfDay }) =>
    listWorkingDays(schedule, startDate, endDate).map(date => ({ date, portion: halfDay ? 0.5 : 1 }));

export const sumLeaveDays = leaveDays => leaveDays.reduce((total, { portion }) => total + portion, 0);

/** Returns one {year, days} for each year that `leaveDays` touch. */
export const sumLeaveDaysByYear = leaveDays => {
    const years = [...new Set(leaveDays.map(({ date }) => getYear(date)))];
    return years.map(year => ({
        year,
        days: sumLeaveDays(leaveDays.filter(({ date }) => getYear(date) === year)),
    }));
};
