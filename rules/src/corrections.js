import { addDaysToDate } from './dates.js';
import { Refusal } from './refusal.js';
import { findNearestShift } from './schedule.js';
import { DAY_MS, getDateInZone, toInstant, toWallClock } from './timeZones.js';

// A corrected time is either an ISO instant or "HH:mm" in the schedule's time zone.
export const isTimeOfDay = time => time.length === 'HH:mm'.length;

/** Returns the instants at which the clock shows `time` on the day before, of and after `date`. */
const listOccurrences = (schedule, date, time) =>
    [-1, 0, 1].map(dayOffset => toInstant(addDaysToDate(date, dayOffset), time, schedule.timeZone));

const resolveClockIn = (schedule, shift, time) => {
    const belongsToShift = instant => findNearestShift(schedule, instant).date === shift.date;
    const isOnDate = instant => getDateInZone(instant, schedule.timeZone) === shift.date;
    const candidates = isTimeOfDay(time) ? listOccurrences(schedule, shift.date, time) : [new Date(time)];
    const clockIn = candidates.find(belongsToShift) ?? candidates.find(isOnDate);
    if (!clockIn) {
        throw new Refusal('time_outside_date', { field: 'clockIn' });
    }
    return clockIn;
};

const resolveClockOut = (schedule, shift, time, clockIn) => {
    const start = clockIn ?? shift.startsAt;
    const candidates = isTimeOfDay(time)
        ? listOccurrences(schedule, shift.date, time).filter(instant => instant <= shift.clockOutDeadline)
        : [new Date(time)];
    const clockOut = candidates.find(instant => instant > start);
    if (!clockOut) {
        throw new Refusal('clock_out_before_clock_in', { field: 'clockOut' });
    }
    if (clockOut - start > DAY_MS) {
        throw new Refusal('time_outside_date', { field: 'clockOut' });
    }
    return clockOut;
};

/** Returns the {clockIn, clockOut} instants that `times` name for `shift`, or throws a Refusal. */
export const resolveCorrectedTimes = ({ schedule, shift, record, times, now }) => {
    // An "HH:mm" that repeats the record keeps the recorded seconds, which can decide lateness.
    const [clockInTime, clockOutTime] = ['clockIn', 'clockOut'].map(field =>
        record?.[field] && toWallClock(record[field], schedule.timeZone).time === times[field]
            ? new Date(record[field]).toISOString()
            : times[field],
    );
    const clockIn = clockInTime ? resolveClockIn(schedule, shift, clockInTime) : null;
    const clockOut = clockOutTime ? resolveClockOut(schedule, shift, clockOutTime, clockIn) : null;

    const latestDate = [findNearestShift(schedule, now).date, getDateInZone(now, schedule.timeZone)]
        .sort()
        .at(-1);
    if (shift.date > latestDate) {
        throw new Refusal('time_in_future', { field: 'date' });
    }
    if (clockIn > now || clockOut > now) {
        throw new Refusal('time_in_future', { field: clockIn > now ? 'clockIn' : 'clockOut' });
    }
    return { clockIn, clockOut };
};
