import { isClockOutMissing } from '@rekan/rules/attendance';
import { addDaysToDate } from '@rekan/rules/dates';
import { toSnakeCase } from '../database/naming.js';
import { buildColumnList, buildJsonObject, prepareQuery } from '../database/sql.js';

const EMPTY_RECORD = {
    status: null,
    clockIn: null,
    clockInReceivedAt: null,
    clockOut: null,
    clockOutReceivedAt: null,
    clockOutDeadline: null,
    timeZone: null,
    workingDay: null,
    lateMinutes: 0,
    withinRadius: null,
    radiusWaiver: null,
    syncedLate: false,
    correctedBy: null,
    correctionReason: null,
};

const VALUE_FIELDS = Object.keys(EMPTY_RECORD);
const VALUE_COLUMNS = VALUE_FIELDS.map(toSnakeCase);

const RECORD_FIELDS = ['id', 'memberId', 'date', ...VALUE_FIELDS];

const RECORD_COLUMNS = buildColumnList('attendance_records', RECORD_FIELDS);

/** The SQL for the records of :memberId from :startDate to :endDate, with their instants as ISO strings. */
export const RECORDS_SQL = `(
    select coalesce(json_agg(${buildJsonObject('attendance_records', RECORD_FIELDS)} order by date), '[]')
    from attendance_records where member_id = :memberId and date between :startDate and :endDate)`;

const selectRecords = prepareQuery(`select ${RECORDS_SQL} as records`);

const upsertRecord = prepareQuery(`
    insert into attendance_records (org_id, member_id, date, ${VALUE_COLUMNS})
    values (:orgId, :memberId, :date, ${VALUE_FIELDS.map(field => `:${field}`).join(', ')})
    on conflict (member_id, date) do update set ${VALUE_COLUMNS.map(column => `${column} = excluded.${column}`)}
    returning ${RECORD_COLUMNS}`);

export const listRecords = async (db, memberId, { startDate, endDate }) =>
    (await selectRecords(db, { memberId, startDate, endDate }))[0].records;

/** Returns the dates whose records can affect a tap that belongs to `shift`. */
export const getAdjacentRange = shift => ({ startDate: addDaysToDate(shift.date, -1), endDate: shift.date });

/** Inserts or replaces the record of `record.memberId` and `record.date`. */
export const saveRecord = async ({ db, orgId }, record) =>
    (await upsertRecord(db, { ...EMPTY_RECORD, ...record, orgId }))[0];

/** Returns the fields that tie a record to the shift that applies now. */
export const getShiftFields = (schedule, { date, workingDay, clockOutDeadline }) => ({
    date,
    workingDay,
    clockOutDeadline,
    timeZone: schedule.timeZone,
});

export const presentRecord = (record, now) => ({
    ...record,
    missingClockOut: isClockOutMissing(record, now),
});
