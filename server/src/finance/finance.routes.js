import { planInstalments } from '@rekan/rules/finance';
import { Refusal } from '@rekan/rules/refusal';
import { idField, idParams } from '@rekan/rules/schemas/fields';
import { financialEntrySchema, financialRecordQuery } from '@rekan/rules/schemas/finance';
import { pick } from 'es-toolkit';
import { loadPage, orderBySeq } from '../database/pagination.js';
import { defineRoute, requireFound } from '../http/route.js';
import { findMember, requireMember } from '../people/members.js';
import { insertRecords, presentRecord, selectRecords, sumOpenBalances } from './records.js';
import { repayAdvances } from './repayments.js';

const listRecords = async (context, memberFilter) => {
    const { query } = context;
    const records = selectRecords(context)
        .select('seq')
        .where({ ...memberFilter, ...pick(query, ['kind']) });
    if (query.open) {
        records.whereRaw('balance > 0');
    }
    const page = await loadPage(records, query, orderBySeq('financialRecords'), presentRecord);
    return { ...page, openBalances: await sumOpenBalances(context, memberFilter) };
};

const loadRecord = async (context, id) => {
    const { caller } = context;
    const ownerFilter = caller.isHrAdmin ? {} : { memberId: caller.member.id };
    return presentRecord(
        requireFound(
            await selectRecords(context)
                .where({ ...ownerFilter, id })
                .first(),
        ),
    );
};

const createEntry = async (context, entry) => {
    if (!entry.advanceId) {
        return insertRecords(context, [{ ...entry, currency: context.caller.org.currency }]);
    }
    const advance = await selectRecords(context).where({ id: entry.advanceId }).first();
    return repayAdvances(context, [{ ...entry, currency: advance?.currency, fieldPrefix: '' }]);
};

export const financeRoutes = [
    defineRoute('GET /finance', {
        summary: "List the caller's financial records, newest first",
        access: 'member',
        input: { query: financialRecordQuery },
        handle: context => listRecords(context, { memberId: context.caller.member.id }),
    }),

    defineRoute('GET /finance/:id', {
        summary: "Read a financial record, with an advance's plan and repayments",
        access: 'member',
        input: { params: idParams },
        handle: async context => {
            const record = await loadRecord(context, context.params.id);
            if (record.kind !== 'advance') {
                return record;
            }
            return {
                ...record,
                instalments: planInstalments(record.amount, record.repaymentMonths),
                repayments: await selectRecords(context).where({ advanceId: record.id }).orderBy('seq'),
            };
        },
    }),

    defineRoute('GET /admin/finance', {
        summary: "List the organization's financial records, newest first",
        access: 'hr_admin',
        input: { query: financialRecordQuery.extend({ memberId: idField.optional() }) },
        handle: context => listRecords(context, pick(context.query, ['memberId'])),
    }),

    defineRoute('POST /admin/finance', {
        summary: 'Record an advance, a reimbursement or a deduction',
        access: 'hr_admin',
        input: { body: financialEntrySchema },
        idempotent: true,
        handle: async context => {
            const { outbox, body } = context;
            requireMember(await findMember(context, body.memberId), 'memberId');
            const [id] = await createEntry(context, body);
            outbox.notifyMembers([body.memberId], { kind: 'financial_record_added', refId: id });
            return loadRecord(context, id);
        },
    }),

    defineRoute('POST /admin/finance/:id/pay', {
        summary: 'Mark a reimbursement paid',
        access: 'hr_admin',
        input: { params: idParams },
        idempotent: true,
        handle: async context => {
            const { db, now, outbox } = context;
            const { id, memberId, amount, currency } = await loadRecord(context, context.params.id);
            const paidCount = await db('financialRecords')
                .where({ id, kind: 'reimbursement', paidAt: null })
                .update({ balance: 0, paidAt: now });
            if (paidCount === 0) {
                throw new Refusal('not_payable');
            }
            outbox.addAuditEntry('financial_record.paid', {
                refId: id,
                memberId,
                after: { amount, currency },
            });
            outbox.notifyMembers([memberId], { kind: 'reimbursement_paid', refId: id });
            return loadRecord(context, id);
        },
    }),
];
