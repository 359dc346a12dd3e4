import { formatMoney } from '@rekan/rules/format';
import { sumAmounts } from '@rekan/rules/money';
import { Refusal } from '@rekan/rules/refusal';
import { keyBy } from 'es-toolkit';
import { lockOrgResource } from '../database/orgLock.js';
import { insertRecords } from './records.js';

const RECOMPUTE_BALANCES = `
    update financial_records advance set balance = amount - (
        select coalesce(sum(amount), 0) from financial_records where advance_id = advance.id and reversed_at is null)
    where id = any(:advanceIds)`;

// Row locks would deadlock: a revision locks twice, and an advance created in between breaks their order.
const lockAdvances = context => lockOrgResource(context, 'advances');

const listAdvances = ({ db, orgId }, memberIds) =>
    db('financialRecords')
        .where({ orgId, kind: 'advance' })
        .whereRaw('member_id = any(?)', [memberIds])
        .select('id', 'memberId', 'currency', 'balance');

/**
 * Records `repayments` as deductions and lowers their advances. Each is {advanceId, memberId, amount,
 * currency, date, description, payslipId?, fieldPrefix}, where `fieldPrefix` locates it in the input.
 */
export const repayAdvances = async (context, repayments) => {
    if (repayments.length === 0) {
        return [];
    }
    await lockAdvances(context);
    const advances = await listAdvances(
        context,
        repayments.map(({ memberId }) => memberId),
    );
    const advancesById = keyBy(advances, advance => advance.id);
    for (const { advanceId, memberId, amount, currency, fieldPrefix } of repayments) {
        const advance = advancesById[advanceId];
        if (advance?.memberId !== memberId || advance.currency !== currency) {
            throw new Refusal('unknown_advance', { field: `${fieldPrefix}advanceId` });
        }
        if (amount > advance.balance) {
            const params = { balance: formatMoney(advance.balance, currency, context.language) };
            throw new Refusal('repayment_exceeds_balance', { field: `${fieldPrefix}amount`, params });
        }
        advance.balance = sumAmounts([advance.balance, -amount]);
    }
    const ids = await insertRecords(
        context,
        repayments.map(repayment => ({ ...repayment, kind: 'deduction' })),
    );
    await context.db.raw(RECOMPUTE_BALANCES, { advanceIds: repayments.map(({ advanceId }) => advanceId) });
    return ids;
};

/** Reverses the repayments that `payslips` made, and restores their advances. */
export const reversePayslipRepayments = async (context, payslips) => {
    const { db, now } = context;
    await lockAdvances(context);
    const deductions = await db('financialRecords')
        .whereRaw('payslip_id = any(?)', [payslips.map(({ id }) => id)])
        .where({ reversedAt: null })
        .update({ reversedAt: now }, ['advanceId']);
    await db.raw(RECOMPUTE_BALANCES, { advanceIds: deductions.map(({ advanceId }) => advanceId) });
};
