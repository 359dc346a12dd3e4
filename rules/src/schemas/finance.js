import * as z from 'zod';
import {
    amountField,
    currencyField,
    dateField,
    idField,
    monthField,
    nameField,
    noteField,
    optionalNameField,
    optionalNoteField,
    pageQuery,
    refuseWith,
    zeroOrAmountField,
} from './fields.js';

export const FINANCIAL_KINDS = ['advance', 'reimbursement', 'deduction'];
export const BILL_STATUSES = ['pending', 'authorized', 'declined'];
export const MAX_PAYSLIP_LINES = 200;
const MAX_REPAYMENT_MONTHS = 12;

export const repaymentMonthsField = z.number().int().min(1).max(MAX_REPAYMENT_MONTHS);

const allowAdvanceOnDeductionOnly = schema =>
    schema.refine(
        ({ kind, advanceId }) => !advanceId || kind === 'deduction',
        refuseWith('advance_needs_deduction', 'advanceId'),
    );

const payslipLineSchema = allowAdvanceOnDeductionOnly(
    z.object({
        label: nameField,
        kind: z.enum(['earning', 'deduction']),
        amount: zeroOrAmountField,
        advanceId: idField.nullish(),
    }),
);

const payslipContent = z.object({
    lines: z.array(payslipLineSchema).min(1).max(MAX_PAYSLIP_LINES),
    confirmNegativeNet: z.boolean().optional(),
});

export const payslipSchema = payslipContent.extend({ memberId: idField, period: monthField });

export const payslipRevisionSchema = payslipContent.extend({ reason: noteField });

export const payslipRetractionSchema = z.object({ reason: noteField });

export const orgPayslipQuery = pageQuery.extend({
    period: monthField.optional(),
    memberId: idField.optional(),
    search: optionalNameField.optional(),
});

export const financialEntrySchema = allowAdvanceOnDeductionOnly(
    z.object({
        memberId: idField,
        kind: z.enum(FINANCIAL_KINDS),
        amount: amountField,
        date: dateField,
        description: optionalNoteField.default(''),
        advanceId: idField.nullish(),
        repaymentMonths: repaymentMonthsField.default(1),
    }),
);

export const financialRecordQuery = pageQuery.extend({
    kind: z.enum(FINANCIAL_KINDS).optional(),
    open: z.stringbool().optional(),
});

export const billSchema = z.object({
    vendor: nameField,
    amount: amountField,
    currency: currencyField,
    description: optionalNoteField.default(''),
    approverId: idField,
});

export const billQuery = pageQuery.extend({
    status: z.enum(BILL_STATUSES).optional(),
    assigned: z.stringbool().optional(),
});

export const billDecisionSchema = z.object({
    decision: z.enum(['authorized', 'declined']),
    comment: optionalNoteField.nullish(),
});
