import * as z from 'zod';
import {
    dateField,
    idField,
    nameField,
    noteField,
    optionalNoteField,
    pageQuery,
    refuseWith,
    requireDateOrder,
    yearField,
} from './fields.js';

export const dayCountField = z
    .number()
    .min(-366)
    .max(366)
    .refine(days => Number.isInteger(days * 2), refuseWith('not_half_days'));

// "MM-DD", checked as a date of a leap year.
const monthDayField = z
    .string()
    .refine(text => dateField.safeParse(`2000-${text}`).success, refuseWith('invalid_date'));

export const leaveTypeSchema = z.object({
    name: nameField,
    annualQuota: dayCountField.min(0).nullable(),
    requiresAttachment: z.boolean().optional(),
    prorated: z.boolean().optional(),
    carryOverCap: dayCountField.min(0).optional(),
    carryOverExpiry: monthDayField.nullish(),
});

export const leaveAdjustmentSchema = z.object({
    memberId: idField,
    leaveTypeId: idField,
    year: yearField,
    days: dayCountField.refine(days => days !== 0, refuseWith('zero_days')),
    reason: noteField,
});

export const leaveBalanceQuery = pageQuery.extend({
    year: yearField.optional(),
    memberId: idField.optional(),
});

export const leavePayloadSchema = requireDateOrder(
    z.object({
        leaveTypeId: idField,
        startDate: dateField,
        endDate: dateField,
        halfDay: z.boolean().default(false),
        reason: optionalNoteField.default(''),
        attachmentId: idField.nullish(),
    }),
).refine(
    ({ halfDay, startDate, endDate }) => !halfDay || startDate === endDate,
    refuseWith('half_day_spans_dates', 'halfDay'),
);
