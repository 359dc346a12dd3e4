// A date is a "YYYY-MM-DD" string and a month is "YYYY-MM"; both compare correctly with < and >.
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date that `localDate` has in the host's time zone. */
export const toDateString = localDate => formatISO(localDate, { representation: 'date' });

export const addDaysToDate = (date, dayCount) => {
    const utcDate = new Date(date);
    utcDate.setUTCDate(utcDate.getUTCDate() + dayCount);
    return utcDate.toISOString().slice(0, 10);
};

export const getYear = date => Number(date.slice(0, 4));

export const getMonth = date => date.slice(0, 7);

/** Returns 1 for Monday to 7 for Sunday. */
export const getWeekday = date => getISODay(parseISO(date));

export const addMonthsToMonth = (month, monthCount) =>
    getMonth(toDateString(addMonths(parseISO(month), monthCount)));

export const getMonthRange = month => ({
    startDate: `${month}-01`,
    endDate: toDateString(endOfMonth(parseISO(month))),
});

/** Counts both ends of the range. */
export const countDates = (startDate, endDate) =>
    differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;

export const listDates = (startDate, endDate) =>
    startDate > endDate
        ? []
        : eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(toDateString);

/** Turns sorted `dates` into one {startDate, endDate} for each run of consecutive dates. */
export const groupConsecutiveDates = dates => {
    const ranges = [];
    for (const date of dates) {
        const lastRange = ranges.at(-1);
        if (lastRange && addDaysToDate(lastRange.endDate, 1) === date) {
            lastRange.endDate = date;
        } else {
            ranges.push({ startDate: date, endDate: date });
        }
    }
    return ranges;
};
