import {
    evaluateClockIn,
    findCurrentRecord,
    findRadiusWaiver,
    isRecordOpen,
    resolveClockTap,
} from '@rekan/rules/attendance';
import { Refusal } from '@rekan/rules/refusal';
import { findNearestShift, getShift } from '@rekan/rules/schedule';

/** Returns `records` as the server will have them after it has received `tap`. */
const applyWaitingTap = (records, tap, { schedule, leaveDates }) => {
    const deviceTime = new Date(tap.deviceTime);
    const shift = findNearestShift(schedule, deviceTime);
    try {
        const { action, record } = resolveClockTap({ records, shift, deviceTime, intent: tap.intent });
        const onLeave = record?.status === 'on_leave' || leaveDates.includes(shift.date);
        const changes = {
            in: {
                ...evaluateClockIn({
                    shift,
                    graceMinutes: schedule.graceMinutes,
                    clockIn: deviceTime,
                    onLeave,
                }),
                date: shift.date,
                clockIn: tap.deviceTime,
                clockOutDeadline: shift.clockOutDeadline,
            },
            out: { clockOut: tap.deviceTime },
        };
        return [...records.filter(other => other !== record), { ...record, ...changes[action] }];
    } catch (error) {
        if (error instanceof Refusal) {
            return records;
        }
        throw error;
    }
};

const getNextIntent = (record, now) => {
    if (record && isRecordOpen(record, now)) {
        return 'out';
    }
    return record?.clockIn ? null : 'in';
};

/**
 * Returns {shift, record, nextIntent, radiusWaiver} at `now`, from Home's last reply and the taps that the
 * server has not received. `nextIntent` is "in", "out", or null once the day is complete.
 */
export const computeClockState = (home, waitingTaps, now) => {
    const records = waitingTaps.reduce(
        (current, tap) => applyWaitingTap(current, tap, home),
        home.recentRecords,
    );
    const nearestShift = findNearestShift(home.schedule, now);
    const record = findCurrentRecord(records, nearestShift, now);
    return {
        shift: record ? getShift(home.schedule, record.date) : nearestShift,
        record,
        nextIntent: getNextIntent(record, now),
        radiusWaiver: findRadiusWaiver(home.radiusWaivers, nearestShift.date),
    };
};
