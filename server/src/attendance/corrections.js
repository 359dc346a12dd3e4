import { evaluateClockIn } from '@rekan/rules/attendance';
import { resolveCorrectedTimes } from '@rekan/rules/corrections';
import { getShift } from '@rekan/rules/schedule';
import { isEqual, pick } from 'es-toolkit';
import { getShiftFields, listRecords, saveRecord } from './records.js';

const AUDITED_FIELDS = ['date', 'clockIn', 'clockOut', 'status'];

/**
 * Resolves `times` ({clockIn, clockOut}) against the member's record of `date`. A null time clears the
 * recorded one and an undefined time keeps it. Returns {shift, record, clockIn, clockOut}.
 */
export const planCorrection = async ({ db, now }, member, date, times) => {
    const { schedule } = member;
    const shift = getShift(schedule, date);
    const [record] = await listRecords(db, member.id, { startDate: date, endDate: date });
    const { clockIn = record?.clockIn, clockOut = record?.clockOut } = times;
    return {
        shift,
        record,
        ...resolveCorrectedTimes({ schedule, shift, record, times: { clockIn, clockOut }, now }),
    };
};

const getStatusFields = async ({ db }, member, { shift, record, clockIn }) => {
    // An unchanged clock-in keeps the verdict of the schedule under which it was made.
    if (clockIn && clockIn.toISOString() === record?.clockIn) {
        return {};
    }
    const { schedule } = member;
    const leaveDay = await db('leaveDays')
        .where({ memberId: member.id, date: shift.date, approved: true })
        .first();
    const onLeave = Boolean(leaveDay);
    const verdict = clockIn
        ? evaluateClockIn({ shift, graceMinutes: schedule.graceMinutes, clockIn, onLeave })
        : { status: onLeave ? 'on_leave' : 'absent', lateMinutes: 0 };
    return { ...getShiftFields(schedule, shift), ...verdict };
};

/** Whether the plan's record already holds this correction by the actor, as on a retry. */
export const isRepeatedCorrection = (context, { record, clockIn, clockOut }, reason) => {
    const fields = {
        clockIn: clockIn?.toISOString() ?? null,
        clockOut: clockOut?.toISOString() ?? null,
        correctedBy: context.actorId,
        correctionReason: reason,
    };
    return Boolean(record) && isEqual(pick(record, Object.keys(fields)), fields);
};

/** Saves `plan`, the result of planCorrection. `member` must have been locked before it was made. */
export const correctAttendance = async (context, member, plan, reason) => {
    const { record, clockIn, clockOut } = plan;
    const correctedRecord = await saveRecord(context, {
        ...record,
        ...(await getStatusFields(context, member, plan)),
        memberId: member.id,
        clockIn,
        clockOut,
        correctedBy: context.actorId,
        correctionReason: reason,
    });
    context.outbox.addAuditEntry('attendance.corrected', {
        refId: correctedRecord.id,
        memberId: member.id,
        before: record && pick(record, AUDITED_FIELDS),
        after: pick(correctedRecord, AUDITED_FIELDS),
        reason,
    });
    return correctedRecord;
};
