import * as z from 'zod';
import { countDates } from '../dates.js';
import { MAX_AMOUNT } from '../limits.js';
import { sumAmounts } from '../money.js';
import { countOvertimeMinutes, MAX_DAILY_OVERTIME_MINUTES } from '../overtime.js';
import { correctedTimeField } from './attendance.js';
import {
    amountField,
    dateField,
    idField,
    nameField,
    noteField,
    refuseWith,
    requireDateOrder,
    timeField,
} from './fields.js';
import { repaymentMonthsField } from './finance.js';

export const JOB_FIELDS = ['position', 'department', 'grade', 'manager'];
export const MAX_REIMBURSEMENT_ITEMS = 50;

const MAX_RANGE_DAYS = 366;

export const requireDateRange = schema =>
    requireDateOrder(schema).refine(
        ({ startDate, endDate }) => countDates(startDate, endDate) <= MAX_RANGE_DAYS,
        refuseWith('range_too_long', 'endDate'),
    );

export const overtimePayloadSchema = z
    .object({ date: dateField, startTime: timeField, endTime: timeField, reason: noteField })
    .refine(
        ({ startTime, endTime }) => endTime > startTime,
        refuseWith('end_time_not_after_start', 'endTime'),
    )
    .refine(
        payload => countOvertimeMinutes(payload) <= MAX_DAILY_OVERTIME_MINUTES,
        refuseWith('overtime_too_long', 'endTime'),
    );

export const travelPayloadSchema = requireDateRange(
    z.object({
        destination: nameField,
        startDate: dateField,
        endDate: dateField,
        purpose: noteField,
        estimatedCost: amountField,
    }),
);

export const advancePayloadSchema = z.object({
    amount: amountField,
    purpose: noteField,
    repaymentMonths: repaymentMonthsField,
});

const jobChangeFields = { targetMemberId: idField, effectiveDate: dateField };

export const jobChangePayloadSchema = z.discriminatedUnion('field', [
    z.object({ ...jobChangeFields, field: z.enum(JOB_FIELDS).exclude(['manager']), newValue: nameField }),
    z.object({ ...jobChangeFields, field: z.literal('manager'), newValue: idField }),
]);

const reimbursementItemSchema = z.object({
    date: dateField,
    label: nameField,
    amount: amountField,
    attachmentId: idField.nullish(),
});

export const reimbursementPayloadSchema = z
    .object({
        purpose: noteField,
        items: z.array(reimbursementItemSchema).min(1).max(MAX_REIMBURSEMENT_ITEMS),
        travelRequestId: idField.nullish(),
    })
    .refine(
        ({ items }) => sumAmounts(items.map(item => item.amount)) <= MAX_AMOUNT,
        refuseWith('total_too_big', 'items'),
    );

export const attendanceFixPayloadSchema = z
    .object({
        date: dateField,
        clockIn: correctedTimeField.default(null),
        clockOut: correctedTimeField.default(null),
        reason: noteField,
    })
    .refine(({ clockIn, clockOut }) => Boolean(clockIn || clockOut), refuseWith('required', 'clockOut'));

export const remoteWorkPayloadSchema = requireDateRange(
    z.object({ startDate: dateField, endDate: dateField, reason: noteField }),
);
