import { localizeName } from '@rekan/rules/language';
import { attendanceReportQuery } from '@rekan/rules/schemas/reports';
import { MEMBER_NAME_ORDER } from '../database/pagination.js';
import { listLeaveTypes } from '../leave/leaveTypes.js';
import { defineColumns, defineLeaveColumn } from '../spreadsheets/columns.js';
import { defineMemberColumns, selectMemberRows } from './memberRows.js';

/** A clock-in after the start is late on any date, but reports count it only on a working day. */
export const IS_COUNTED_LATE = "(status = 'late' and working_day)";

const sumOvertimeHours = condition => `
    round(coalesce(sum(cast(details ->> 'minutes' as integer)) filter (where ${condition}), 0) / 60.0, 2)`;

const SELECT_FIGURES = `
    select attendance.*, overtime.*, (
        select json_object_agg(leave_type_id, days) from (
            select leave_type_id, sum(portion) as days from leave_days
            where member_id = member.id and approved and date between :from and :to group by leave_type_id
        ) leave) as days_by_leave_type
    from unnest(cast(:memberIds as uuid[])) with ordinality as member (id, index),
    lateral (
        select count(clock_in) as days_present,
            count(*) filter (where ${IS_COUNTED_LATE}) as days_late,
            count(*) filter (where status = 'absent') as days_absent,
            coalesce(sum(late_minutes) filter (where ${IS_COUNTED_LATE}), 0) as minutes_late,
            count(clock_in) filter (where clock_out is null and clock_out_deadline <= :now) as missing_clock_outs,
            count(*) filter (where synced_late) as synced_late_records
        from attendance_records where member_id = member.id and date between :from and :to
    ) attendance,
    lateral (
        select ${sumOvertimeHours("details ->> 'workingDay' = 'true'")} as working_day_overtime_hours,
            ${sumOvertimeHours("details ->> 'workingDay' = 'false'")} as rest_day_overtime_hours
        from requests
        where member_id = member.id and type = 'overtime' and status = 'approved' and end_date between :from and :to
    ) overtime
    order by member.index`;

// Someone who has left still belongs in the report of a period in which they worked.
const WAS_EMPLOYED = `(
    active
    or exists (select from attendance_records where member_id = members.id and date between :from and :to)
    or exists (
        select from requests
        where member_id = members.id and type = 'overtime' and status = 'approved' and end_date between :from and :to))`;

export const attendanceReport = {
    name: 'attendance',
    summary: "Report each member's attendance, leave and overtime in a date range",
    titleKey: 'attendance',
    query: attendanceReportQuery,
    ordering: MEMBER_NAME_ORDER,

    selectRows(context) {
        const { from, to } = context.query;
        return selectMemberRows(context).select('members.id').whereRaw(WAS_EMPLOYED, { from, to });
    },

    async buildItems(context, members) {
        const { db, now, query, language } = context;
        const leaveTypes = await listLeaveTypes(context);
        const memberIds = members.map(({ id }) => id);
        const rows = await db.raw(SELECT_FIGURES, { memberIds, from: query.from, to: query.to, now });
        return rows.map(({ daysByLeaveType, ...figures }, index) => ({
            ...members[index],
            ...figures,
            leave: leaveTypes.map(leaveType => ({
                leaveTypeId: leaveType.id,
                name: localizeName(leaveType, language),
                days: daysByLeaveType?.[leaveType.id] ?? 0,
            })),
        }));
    },

    async listColumns(context) {
        const { language } = context;
        return [
            ...defineMemberColumns(language),
            ...defineColumns(['daysPresent', 'daysLate', 'daysAbsent', 'minutesLate'], 'number', language),
            ...(await listLeaveTypes(context)).map(leaveType =>
                defineLeaveColumn('days', leaveType, language),
            ),
            ...defineColumns(
                ['missingClockOuts', 'syncedLateRecords', 'workingDayOvertimeHours', 'restDayOvertimeHours'],
                'number',
                language,
            ),
        ];
    },
};
