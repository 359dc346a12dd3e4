import { Refusal } from '@rekan/rules/refusal';
import { idParams } from '@rekan/rules/schemas/fields';
import { billDecisionSchema, billQuery, billSchema } from '@rekan/rules/schemas/finance';
import { APPROVING_ROLES } from '@rekan/rules/schemas/people';
import { pick } from 'es-toolkit';
import { loadPage, orderBySeq } from '../database/pagination.js';
import { selectMemberName } from '../database/sql.js';
import { defineRoute, requireFound } from '../http/route.js';
import { listHrAdminIds, loadActiveMember } from '../people/members.js';
import { IS_ASSIGNED_SQL, notifyBillApprovers } from './bills.js';

const BILL_FIELDS = [
    'id',
    'orgId',
    'vendor',
    'amount',
    'currency',
    'description',
    'approverId',
    'status',
    'comment',
    'decidedAt',
    'createdBy',
    'createdAt',
];

const selectBills = ({ db, orgId, caller }, { assigned } = {}) => {
    const bindings = { memberId: caller.member.id, isHrAdmin: caller.isHrAdmin };
    const bills = db('bills')
        .where({ orgId })
        .select(BILL_FIELDS)
        .select(db.raw(`${selectMemberName('bills.approver_id')} as approver_name`))
        .select(db.raw(`${selectMemberName('bills.created_by')} as created_by_name`))
        .select(db.raw(`status = 'pending' and ${IS_ASSIGNED_SQL} is true as decidable`, bindings));
    return caller.isHrAdmin && !assigned ? bills : bills.whereRaw(IS_ASSIGNED_SQL, bindings);
};

const loadBill = async (context, id) => requireFound(await selectBills(context).where({ id }).first());

const decideBill = async context => {
    const {
        db,
        now,
        actorId,
        caller,
        outbox,
        params: { id },
        body: { decision, comment },
    } = context;
    const bill = requireFound(await selectBills(context).where({ id }).forUpdate().first());
    if (bill.status !== 'pending') {
        throw new Refusal('bill_already_decided');
    }
    if (!bill.decidable) {
        throw new Refusal('forbidden');
    }
    await db('bills')
        .where({ id })
        .update({ status: decision, comment: comment || null, approverId: actorId, decidedAt: now });

    // The admin who entered the bill is told; if they are no longer one, every HR admin is.
    const hrAdminIds = await listHrAdminIds(context);
    const recipientIds = hrAdminIds.includes(bill.createdBy) ? [bill.createdBy] : hrAdminIds;
    outbox.notifyMembers(
        recipientIds.filter(recipientId => recipientId !== actorId),
        {
            kind: `bill_${decision}`,
            refId: id,
            params: { name: caller.member.name, vendor: bill.vendor },
        },
    );
    outbox.addAuditEntry(`bill.${decision}`, {
        refId: id,
        after: pick(bill, ['vendor', 'amount', 'currency']),
        reason: comment,
    });
    return loadBill(context, id);
};

export const billRoutes = [
    defineRoute('GET /bills', {
        summary: "List the caller's bills, or all of them for an HR admin, newest first",
        access: 'member',
        input: { query: billQuery },
        handle: context => {
            const { query } = context;
            return loadPage(
                selectBills(context, query)
                    .select('seq')
                    .where(pick(query, ['status'])),
                query,
                orderBySeq('bills'),
            );
        },
    }),

    defineRoute('GET /bills/:id', {
        summary: 'Read a bill',
        access: 'member',
        input: { params: idParams },
        handle: context => loadBill(context, context.params.id),
    }),

    defineRoute('POST /bills/:id/decision', {
        summary: 'Authorize or decline a bill',
        access: 'member',
        input: { params: idParams, body: billDecisionSchema },
        idempotent: true,
        handle: decideBill,
    }),

    defineRoute('POST /admin/bills', {
        summary: 'Send a bill to an approver',
        access: 'hr_admin',
        input: { body: billSchema },
        idempotent: true,
        handle: async context => {
            const { db, now, orgId, actorId, outbox, body } = context;
            const approver = await loadActiveMember(context, body.approverId, 'approverId');
            if (!APPROVING_ROLES.includes(approver.role)) {
                throw new Refusal('bill_approver_invalid', { field: 'approverId' });
            }
            const [{ id }] = await db('bills').insert(
                { ...body, orgId, createdBy: actorId, createdAt: now },
                ['id'],
            );
            const bill = await loadBill(context, id);
            notifyBillApprovers(context, [approver.id], bill);
            outbox.addAuditEntry('bill.created', {
                refId: id,
                after: pick(bill, ['vendor', 'amount', 'currency', 'approverName']),
            });
            return bill;
        },
    }),
];
