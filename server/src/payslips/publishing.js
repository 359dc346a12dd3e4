// These functions take lists, so that an import of thousands costs the same few statements as one payslip.
import { randomUUID } from 'node:crypto';
import { sumPayslipLines } from '@rekan/rules/finance';
import { buildBulkInsert, buildRecordset } from '../database/sql.js';
import { repayAdvances, reversePayslipRepayments } from '../finance/repayments.js';

const INSERT_PAYSLIPS = buildBulkInsert('payslips', 'rows', {
    id: 'uuid',
    orgId: 'uuid',
    memberId: 'uuid',
    period: 'text',
    lines: 'jsonb',
    net: 'numeric',
    currency: 'text',
    position: 'text',
    department: 'text',
    publishedAt: 'timestamptz',
});

const REVISE_PAYSLIPS = `
    with revised as (select * from ${buildRecordset('rows', { id: 'uuid', lines: 'jsonb', net: 'numeric' })}),
    archived as (
        insert into payslip_revisions (payslip_id, lines, net, reason, revised_at)
        select id, payslips.lines, payslips.net, :reason, :now from payslips join revised using (id)
    )
    update payslips set lines = revised.lines, net = revised.net from revised where payslips.id = revised.id`;

const listRepayments = ({ caller }, { id, memberId, currency, lines }) =>
    lines
        .map(({ advanceId, amount, label }, index) => ({
            advanceId,
            memberId,
            amount,
            currency,
            date: caller.today,
            description: label,
            payslipId: id,
            fieldPrefix: `lines.${index}.`,
        }))
        .filter(({ advanceId, amount }) => advanceId && amount > 0);

const applyRepayments = (context, payslips) =>
    repayAdvances(
        context,
        payslips.flatMap(payslip => listRepayments(context, payslip)),
    );

const recordEvent = ({ outbox }, verb, { id, memberId, period, net, currency }, auditFields) => {
    outbox.addAuditEntry(`payslip.${verb}`, {
        refId: id,
        memberId,
        after: { period, net, currency },
        ...auditFields,
    });
    outbox.notifyMembers([memberId], { kind: `payslip_${verb}`, refId: id, params: { period } });
};

/** Publishes one payslip for each {member, period, lines} in `entries`, and returns their ids. */
export const publishPayslips = async (context, entries) => {
    const { db, now, orgId, caller } = context;
    const payslips = entries.map(({ member, period, lines }) => ({
        id: randomUUID(),
        orgId,
        memberId: member.id,
        period,
        lines,
        net: sumPayslipLines(lines).net,
        currency: caller.org.currency,
        position: member.position,
        department: member.department,
        publishedAt: now,
    }));
    await db.raw(INSERT_PAYSLIPS, { rows: JSON.stringify(payslips) });
    await applyRepayments(context, payslips);
    payslips.forEach(payslip => recordEvent(context, 'published', payslip));
    return payslips.map(({ id }) => id);
};

/** Replaces the lines of each {payslip, lines} in `revisions`. The payslips must be locked. */
export const revisePayslips = async (context, revisions, reason) => {
    const { db, now } = context;
    const payslips = revisions.map(({ payslip, lines }) => ({
        ...payslip,
        lines,
        net: sumPayslipLines(lines).net,
        previousNet: payslip.net,
    }));
    await db.raw(REVISE_PAYSLIPS, { rows: JSON.stringify(payslips), reason, now });
    await reversePayslipRepayments(context, payslips);
    await applyRepayments(context, payslips);
    for (const payslip of payslips) {
        recordEvent(context, 'revised', payslip, { before: { net: payslip.previousNet }, reason });
    }
};

/** `payslip` must be locked. */
export const retractPayslip = async (context, payslip, reason) => {
    const { db, now } = context;
    await db('payslips').where({ id: payslip.id }).update({ retractedAt: now, retractionReason: reason });
    await reversePayslipRepayments(context, [payslip]);
    recordEvent(context, 'retracted', payslip, { reason });
};
