import { BOARD_STATUSES } from '@rekan/rules/attendance';
import { findNearestShift } from '@rekan/rules/schedule';
import { loadPage, MEMBER_NAME_ORDER } from '../database/pagination.js';
import { buildRecordset } from '../database/sql.js';
import { listOrgSchedules } from '../organization/schedule.js';

const SHIFTS = buildRecordset('shifts', { scheduleId: 'uuid', date: 'date', workingDay: 'boolean' });

const BOARD_STATUS = `
    case when records.status in ('present', 'late', 'on_leave') then records.status
        when shifts.working_day then 'not_in' else 'day_off' end`;

const listCurrentShifts = async ({ db, orgId, now }) =>
    (await listOrgSchedules(db, orgId)).map(({ workplaceId, schedule }) => {
        const { date, workingDay } = findNearestShift(schedule, now);
        return { scheduleId: workplaceId ?? orgId, date, workingDay };
    });

/** Returns one page of today's board with the `counts` by status: everyone for HR, else the caller's reports. */
export const loadTodayBoard = async context => {
    const { db, orgId, caller, query } = context;
    const shifts = await listCurrentShifts(context);
    const board = db('members')
        .joinRaw(`join ${SHIFTS} on shifts.schedule_id = coalesce(members.workplace_id, members.org_id)`, {
            shifts: JSON.stringify(shifts),
        })
        .joinRaw(
            `left join attendance_records records on records.member_id = members.id and records.date = shifts.date
                and records.org_id = :orgId and records.date = any(:dates)`,
            { orgId, dates: shifts.map(({ date }) => date) },
        )
        .where({ 'members.orgId': orgId, active: true })
        .where(caller.isHrAdmin ? {} : { managerId: caller.member.id })
        .whereNotNull('userId')
        .select(db.raw(`${BOARD_STATUS} as status`));

    const countRows = await board.clone().count().groupByRaw('1');
    const counts = BOARD_STATUSES.map(status => [
        status,
        countRows.find(row => row.status === status)?.count ?? 0,
    ]);

    board.select(
        'members.id',
        'name',
        'sortName',
        'position',
        'shifts.date',
        'clockIn',
        'clockOut',
        'timeZone',
    );
    if (query.status) {
        board.whereRaw(`${BOARD_STATUS} = ?`, [query.status]);
    }
    return { ...(await loadPage(board, query, MEMBER_NAME_ORDER)), counts: Object.fromEntries(counts) };
};
