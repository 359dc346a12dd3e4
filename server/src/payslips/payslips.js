import { sumPayslipLines } from '@rekan/rules/finance';
import { Refusal } from '@rekan/rules/refusal';
import { requireFound } from '../http/route.js';

const PAYSLIP_FIELDS = [
    'id',
    'memberId',
    'period',
    'lines',
    'net',
    'currency',
    'position',
    'department',
    'publishedAt',
    'retractedAt',
    'retractionReason',
];

export const selectPayslips = ({ db, orgId }) =>
    db('payslips')
        .join('members', 'members.id', 'payslips.memberId')
        .where('payslips.orgId', orgId)
        .select(...PAYSLIP_FIELDS.map(field => `payslips.${field}`), 'employeeNo', { memberName: 'name' });

/**
 * Loads a payslip for its owner or an HR admin. A retracted or replaced version may hold someone else's
 * pay, so only HR admins see its figures.
 */
export const loadPayslip = async (context, id) => {
    const { db, caller } = context;
    const ownerFilter = caller.isHrAdmin ? {} : { memberId: caller.member.id, retractedAt: null };
    const payslip = requireFound(
        await selectPayslips(context)
            .where({ ...ownerFilter, 'payslips.id': id })
            .first(),
    );
    const revisions = await db('payslipRevisions')
        .where({ payslipId: id })
        .orderBy('seq')
        .select('reason', 'revisedAt', ...(caller.isHrAdmin ? ['lines', 'net'] : []));
    return { ...payslip, ...sumPayslipLines(payslip.lines), revisions };
};

export const requireNotRetracted = payslip => {
    if (payslip.retractedAt) {
        throw new Refusal('payslip_retracted');
    }
    return payslip;
};

export const lockPayslip = async (context, id) =>
    requireNotRetracted(
        requireFound(
            await selectPayslips(context).where('payslips.id', id).forNoKeyUpdate('payslips').first(),
        ),
    );
