import { buildBulkInsert, prepareQuery } from '../database/sql.js';

const insertEntries = prepareQuery(
    buildBulkInsert('leave_ledger', 'entries', {
        orgId: 'uuid',
        memberId: 'uuid',
        leaveTypeId: 'uuid',
        year: 'integer',
        kind: 'text',
        days: 'numeric',
        date: 'date',
        requestId: 'uuid',
        reason: 'text',
        createdAt: 'timestamptz',
    }),
);

export const appendLedgerEntries = ({ db, orgId, now }, entries) =>
    insertEntries(db, {
        entries: JSON.stringify(entries.map(entry => ({ ...entry, orgId, createdAt: now }))),
    });

// The ledger has one row for each date; a statement shows one line for each event.
const selectEvents = prepareQuery(`
    select kind, sum(days) as days, min(date) as start_date, max(date) as end_date, request_id, reason, created_at
    from leave_ledger
    where member_id = :memberId and leave_type_id = :leaveTypeId and year = :year
    group by kind, request_id, reason, created_at, case when request_id is null then seq end
    order by min(seq)`);

/** Returns the lines ({kind, days, ...}) that add up to `balance.remaining`. */
export const listStatementLines = async ({ db }, balance) => {
    const { memberId, leaveTypeId, year, baseQuota, carried, carriedUntil, expired } = balance;
    const lines = [
        { kind: 'quota', days: baseQuota },
        { kind: 'carried', days: carried, endDate: carriedUntil },
        ...(await selectEvents(db, { memberId, leaveTypeId, year })),
        { kind: 'expired', days: -expired, endDate: carriedUntil },
    ];
    return lines.filter(line => Boolean(line.days));
};
