import * as z from 'zod';
import { DATE_FORMATS } from '../cells/dates.js';
import { NUMBER_FORMATS } from '../cells/numbers.js';
import { SHEET_FORMATS } from '../spreadsheets.js';
import { monthField, optionalNoteField, yearField } from './fields.js';

const parseJson = (text, context) => {
    try {
        return JSON.parse(text);
    } catch {
        context.addIssue({ code: 'custom', params: { code: 'invalid_value' } });
        return z.NEVER;
    }
};

// Keyed by the column's letter.
const columnChoicesSchema = z.record(
    z.string().regex(/^[A-Z]{1,2}$/),
    z.strictObject({
        target: z.string().max(100).optional(),
        format: z.enum([...NUMBER_FORMATS, ...DATE_FORMATS]).optional(),
    }),
);

/** The text fields of the multipart form, beside "file". */
export const importFormSchema = z.object({
    sheet: z.string().max(100).optional(),
    columns: z.string().transform(parseJson).pipe(columnChoicesSchema).optional(),
});

export const payslipImportFormSchema = importFormSchema.extend({
    confirmNegativeNet: z.stringbool().optional(),
    reason: optionalNoteField.optional(),
});

export const importQuery = z.object({ commit: z.stringbool().default(false) });
export const leaveImportQuery = importQuery.extend({ year: yearField.optional() });
export const payslipImportQuery = importQuery.extend({ period: monthField });

export const templateQuery = z.object({ format: z.enum(SHEET_FORMATS).default('xlsx') });
