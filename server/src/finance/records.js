import { randomUUID } from 'node:crypto';
import { getDueInstalment } from '@rekan/rules/finance';
import { getDateInZone } from '@rekan/rules/timeZones';
import { buildBulkInsert, selectMemberName } from '../database/sql.js';

const RECORD_COLUMNS = {
    id: 'uuid',
    orgId: 'uuid',
    memberId: 'uuid',
    kind: 'text',
    amount: 'numeric',
    balance: 'numeric',
    currency: 'text',
    date: 'date',
    description: 'text',
    repaymentMonths: 'integer',
    linkedRequestId: 'uuid',
    advanceId: 'uuid',
    payslipId: 'uuid',
};

export const selectRecords = ({ db, orgId }) =>
    db('financialRecords')
        .where({ orgId, reversedAt: null })
        .select(...Object.keys(RECORD_COLUMNS), 'paidAt')
        .select(db.raw(`${selectMemberName('financial_records.member_id')} as member_name`));

export const presentRecord = record =>
    record.kind === 'advance' ? { ...record, dueInstalment: getDueInstalment(record) } : record;

/** Inserts one record for each of `entries`, and returns their ids. */
export const insertRecords = async ({ db, orgId, outbox }, entries) => {
    const records = entries.map(entry => ({
        ...entry,
        id: randomUUID(),
        orgId,
        balance: entry.kind === 'deduction' ? 0 : entry.amount,
        repaymentMonths: entry.kind === 'advance' ? entry.repaymentMonths : null,
    }));
    await db.raw(buildBulkInsert('financial_records', 'records', RECORD_COLUMNS), {
        records: JSON.stringify(records),
    });
    for (const { id, memberId, kind, amount, currency } of records) {
        outbox.addAuditEntry('financial_record.created', {
            refId: id,
            memberId,
            after: { kind, amount, currency },
        });
    }
    return records.map(record => record.id);
};

/** Creates the record of an approved advance or reimbursement request. */
export const createRecordForRequest = (context, request, requester, fields) =>
    insertRecords(context, [
        {
            ...fields,
            memberId: requester.id,
            currency: request.details.currency,
            date: getDateInZone(context.now, requester.schedule.timeZone),
            description: request.payload.purpose,
            linkedRequestId: request.id,
        },
    ]);

/** Returns one {kind, currency, balance, recordCount} for each kind and currency that has an open balance. */
export const sumOpenBalances = ({ db, orgId }, filter) =>
    db('financialRecords')
        .where({ ...filter, orgId })
        .whereRaw('balance > 0')
        .groupBy('kind', 'currency')
        .orderBy(['kind', 'currency'])
        .select('kind', 'currency')
        .sum({ balance: 'balance' })
        .count({ recordCount: '*' });
