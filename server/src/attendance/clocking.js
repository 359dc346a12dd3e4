import { evaluateClockIn, resolveClockTap } from '@rekan/rules/attendance';
import { Refusal } from '@rekan/rules/refusal';
import { findNearestShift } from '@rekan/rules/schedule';
import { DAY_MS, MINUTE_MS } from '@rekan/rules/timeZones';
import { lockCaller } from '../people/members.js';
import { loadRadiusWaiver } from './radiusWaivers.js';
import { getAdjacentRange, getShiftFields, listRecords, saveRecord } from './records.js';

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
const MAX_TAP_AGE_MS = 31 * DAY_MS;

const requirePlausibleTime = (ageMs, source) => {
    if (ageMs < -CLOCK_TOLERANCE_MS || (source === 'live' && ageMs > CLOCK_TOLERANCE_MS)) {
        throw new Refusal('device_clock_wrong', { field: 'deviceTime' });
    }
    if (ageMs > MAX_TAP_AGE_MS) {
        throw new Refusal('tap_too_old', { field: 'deviceTime' });
    }
};

const verifyRadius = async (context, member, date, withinRadius) => {
    if (member.schedule.radiusM === null) {
        return { withinRadius: null };
    }
    if (withinRadius === true) {
        return { withinRadius };
    }
    const radiusWaiver = await loadRadiusWaiver(context, member.id, date);
    if (!radiusWaiver) {
        throw new Refusal('outside_radius');
    }
    return { withinRadius: withinRadius ?? null, radiusWaiver };
};

const getClockInFields = async (context, { member, shift, record, tap }) => ({
    ...getShiftFields(member.schedule, shift),
    ...(await verifyRadius(context, member, shift.date, tap.withinRadius)),
    ...evaluateClockIn({
        shift,
        graceMinutes: member.schedule.graceMinutes,
        clockIn: tap.deviceTime,
        onLeave: record?.status === 'on_leave',
    }),
    clockIn: tap.deviceTime,
    clockInReceivedAt: context.now,
});

/** Applies the caller's `tap` ({deviceTime, withinRadius, intent, source}) and returns its record. */
export const recordTap = async (context, tap) => {
    const { db, now, actorId: memberId } = context;
    const { deviceTime, intent, source } = tap;
    const ageMs = now - deviceTime;
    requirePlausibleTime(ageMs, source);

    const member = await lockCaller(context);
    const shift = findNearestShift(member.schedule, deviceTime);
    const records = await listRecords(db, memberId, getAdjacentRange(shift));
    const { action, record } = resolveClockTap({ records, shift, deviceTime, intent });
    if (action === 'repeat') {
        return record;
    }

    const fields =
        action === 'in'
            ? await getClockInFields(context, { member, shift, record, tap })
            : { clockOut: deviceTime, clockOutReceivedAt: now };
    const syncedLate = Boolean(record?.syncedLate) || source === 'queue' || ageMs > CLOCK_TOLERANCE_MS;
    // The record holds both times of a tap, so the audit log does not repeat it.
    return saveRecord(context, { ...record, ...fields, memberId, syncedLate });
};
