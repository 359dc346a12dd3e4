// The effects of leave, travel and holidays on attendance records.
import { isWorkingDay } from '@rekan/rules/schedule';
import { prepareQuery } from '../database/sql.js';
import { listOrgSchedules } from '../organization/schedule.js';

const upsertLeaveRecords = prepareQuery(`
    insert into attendance_records as records (org_id, member_id, date, status, time_zone, working_day)
    select :orgId, :memberId, unnest(cast(:dates as date[])), 'on_leave', :timeZone, true
    on conflict (member_id, date) do update
    set status = case when records.clock_in is null then 'on_leave' else 'present' end, late_minutes = 0`);

export const markOnLeave = ({ db, orgId }, member, dates) =>
    upsertLeaveRecords(db, { orgId, memberId: member.id, dates, timeZone: member.schedule.timeZone });

export const unmarkOnLeave = ({ db }, memberId, dates) =>
    db('attendanceRecords').where({ memberId, status: 'on_leave' }).whereIn('date', dates).delete();

export const clearAbsences = ({ db }, memberId, { startDate, endDate }) =>
    db('attendanceRecords')
        .where({ memberId, status: 'absent', clockOut: null })
        .whereBetween('date', [startDate, endDate])
        .delete();

export const applyHolidaysToAttendance = async ({ db, orgId }, dates) => {
    const selectRecords = () => db('attendanceRecords').where({ orgId }).whereIn('date', dates);
    await selectRecords().where({ clockIn: null, clockOut: null }).delete();
    await selectRecords().update({ workingDay: false });
};

/** Call after the holiday on `date` was deleted. */
export const restoreWorkingDay = async ({ db, orgId }, date) => {
    for (const { workplaceId, schedule } of await listOrgSchedules(db, orgId)) {
        await db('attendanceRecords')
            .where({ orgId, date })
            .whereIn('memberId', db('members').where({ orgId, workplaceId }).select('id'))
            .update({ workingDay: isWorkingDay(schedule, date) });
    }
};
