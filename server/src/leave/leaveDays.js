import { getYear } from '@rekan/rules/dates';
import { toTakenEntry } from '@rekan/rules/leaveBalance';
import { difference } from 'es-toolkit';
import { markOnLeave, unmarkOnLeave } from '../attendance/daysOff.js';
import { prepareQuery } from '../database/sql.js';
import { appendLedgerEntries } from './ledger.js';

const insertLeaveDays = prepareQuery(`
    insert into leave_days (org_id, request_id, member_id, leave_type_id, date, portion)
    select :orgId, :requestId, :memberId, :leaveTypeId, unnest(cast(:dates as date[])), :portion`);

const approveLeaveDays = prepareQuery(`
    update leave_days set approved = true where request_id = :requestId
    returning request_id, member_id, leave_type_id, date, portion`);

const RECOUNT_REQUEST_DAYS = `
    update requests set details = details || jsonb_build_object('days',
        (select coalesce(sum(portion), 0) from leave_days where request_id = requests.id))
    where id = any(:requestIds)`;

const listDatesOf = leaveDays => leaveDays.map(({ date }) => date);

const returnApprovedDays = (context, leaveDays) =>
    appendLedgerEntries(
        context,
        leaveDays
            .filter(day => day.approved)
            .map(day => ({ ...day, year: getYear(day.date), kind: 'returned', days: day.portion })),
    );

export const reserveLeaveDays = ({ db, orgId }, request, leaveDays) =>
    insertLeaveDays(db, {
        orgId,
        requestId: request.id,
        memberId: request.memberId,
        leaveTypeId: request.payload.leaveTypeId,
        dates: listDatesOf(leaveDays),
        portion: leaveDays[0].portion,
    });

export const chargeLeaveDays = async (context, request, member) => {
    const leaveDays = await approveLeaveDays(context.db, { requestId: request.id });
    const entries = leaveDays.map(day => ({ ...day, ...toTakenEntry(day) }));
    await Promise.all([
        appendLedgerEntries(context, entries),
        markOnLeave(context, member, listDatesOf(leaveDays)),
    ]);
};

/** Frees the dates of a rejected or withdrawn request, and returns its days if they were charged. */
export const releaseLeaveDays = async (context, { id: requestId, memberId, status }) => {
    const { db } = context;
    const leaveDays = await db('leaveDays').where({ requestId }).delete('*');
    if (status === 'approved') {
        await returnApprovedDays(context, leaveDays);
        const dates = listDatesOf(leaveDays);
        const otherHalves = await db('leaveDays').where({ memberId, approved: true }).whereIn('date', dates);
        await unmarkOnLeave(context, memberId, difference(dates, listDatesOf(otherHalves)));
    }
};

export const releaseLeaveOnHolidays = async (context, dates) => {
    const { db, orgId, outbox } = context;
    const leaveDays = await db('leaveDays').where({ orgId }).whereIn('date', dates).delete('*');
    await returnApprovedDays(context, leaveDays);
    await db.raw(RECOUNT_REQUEST_DAYS, { requestIds: leaveDays.map(day => day.requestId) });
    for (const { memberId, requestId, date } of leaveDays.filter(day => day.approved)) {
        outbox.notifyMembers([memberId], { kind: 'leave_day_returned', refId: requestId, params: { date } });
    }
};
