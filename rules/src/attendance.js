import { Refusal } from './refusal.js';
import { MINUTE_MS } from './timeZones.js';

export const ATTENDANCE_STATUSES = ['present', 'late', 'absent', 'on_leave'];
export const BOARD_STATUSES = ['present', 'late', 'on_leave', 'not_in', 'day_off'];

const REPEAT_WINDOW_MS = 5000;

/** Returns {status, lateMinutes}. Lateness is compared in whole seconds and counted from the shift's start. */
export const evaluateClockIn = ({ shift, graceMinutes, clockIn, onLeave }) => {
    const delayMs = Math.floor((clockIn - shift.startsAt) / 1000) * 1000;
    const isLate = !onLeave && delayMs > graceMinutes * MINUTE_MS;
    return isLate
        ? { status: 'late', lateMinutes: Math.ceil(delayMs / MINUTE_MS) }
        : { status: 'present', lateMinutes: 0 };
};

/** Returns the type of the first of `waivers` ({type, startDate, endDate}) that covers `date`, or null. */
export const findRadiusWaiver = (waivers, date) =>
    waivers.find(({ startDate, endDate }) => startDate <= date && date <= endDate)?.type ?? null;

const lacksClockOut = record => Boolean(record.clockIn) && !record.clockOut;

export const isRecordOpen = (record, instant) =>
    lacksClockOut(record) && instant < new Date(record.clockOutDeadline);

export const isClockOutMissing = (record, instant) => lacksClockOut(record) && !isRecordOpen(record, instant);

/** Returns the record that can still be closed at `instant`, else the record of `shift`, else null. */
export const findCurrentRecord = (records, shift, instant) =>
    records.findLast(record => isRecordOpen(record, instant)) ??
    records.find(record => record.date === shift.date) ??
    null;

const isWithin = (toleranceMs, recordedTime, deviceTime) =>
    Boolean(recordedTime) && Math.abs(new Date(recordedTime) - deviceTime) <= toleranceMs;

const resolveClockIn = ({ records, shift, deviceTime }) => {
    const record = records.find(({ date }) => date === shift.date);
    if (record?.clockIn) {
        return { action: 'repeat', record };
    }
    if (record?.clockOut && deviceTime >= new Date(record.clockOut)) {
        throw new Refusal('day_complete');
    }
    return { action: 'in', record };
};

const resolveClockOut = ({ records, deviceTime }) => {
    const repeatedRecord = records.find(record => isWithin(0, record.clockOut, deviceTime));
    if (repeatedRecord) {
        return { action: 'repeat', record: repeatedRecord };
    }
    const openRecord = records.findLast(record => isRecordOpen(record, deviceTime));
    if (!openRecord) {
        throw new Refusal('not_clocked_in');
    }
    if (deviceTime <= new Date(openRecord.clockIn)) {
        throw new Refusal('clock_out_before_clock_in');
    }
    return { action: 'out', record: openRecord };
};

const resolveTapWithoutIntent = tap => {
    const { records, deviceTime } = tap;
    const repeatedRecord = records.find(({ clockIn, clockOut }) =>
        [clockIn, clockOut].some(time => isWithin(REPEAT_WINDOW_MS, time, deviceTime)),
    );
    if (repeatedRecord) {
        return { action: 'repeat', record: repeatedRecord };
    }
    if (records.some(record => isRecordOpen(record, deviceTime))) {
        return resolveClockOut(tap);
    }
    const resolution = resolveClockIn(tap);
    if (resolution.action === 'repeat') {
        throw new Refusal('day_complete');
    }
    return resolution;
};

/**
 * Decides what a tap does. `records` are the member's records of `shift` and the day before, and `intent`
 * is "in", "out" or undefined. Returns {action: "in" | "out" | "repeat", record} or throws a Refusal.
 */
export const resolveClockTap = ({ intent, ...tap }) => {
    if (intent === 'in') {
        return resolveClockIn(tap);
    }
    return intent === 'out' ? resolveClockOut(tap) : resolveTapWithoutIntent(tap);
};
