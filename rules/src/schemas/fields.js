import * as z from 'zod';
import { getYear } from '../dates.js';
import {
    DEFAULT_PAGE_SIZE,
    MAX_AMOUNT,
    MAX_EMAIL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PAGE_SIZE,
    MAX_YEAR,
    MIN_YEAR,
} from '../limits.js';
import { hasWholeCents } from '../money.js';

/** Returns the options for `.refine()` that report the catalogue's `code`, at `field` if one is given. */
export const refuseWith = (code, field) => ({ params: { code }, path: field ? [field] : [] });

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const isStorableText = text => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

const hasSupportedYear = date => getYear(date) >= MIN_YEAR && getYear(date) <= MAX_YEAR;

export const createTextField = maxLength =>
    z.string().trim().max(maxLength).refine(isStorableText, refuseWith('invalid_characters'));

export const optionalNameField = createTextField(MAX_NAME_LENGTH);
export const nameField = optionalNameField.min(1);
export const optionalNoteField = createTextField(MAX_NOTE_LENGTH);
export const noteField = optionalNoteField.min(1);

export const idField = z.guid().toLowerCase();
export const emailField = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const dateField = z.iso
    .date({ abort: true })
    .refine(hasSupportedYear, refuseWith('year_out_of_range'));
export const timeField = z.iso.time({ precision: -1, abort: true });
export const monthField = z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, { abort: true })
    .refine(hasSupportedYear, refuseWith('year_out_of_range'));
export const yearField = z.coerce
    .number()
    .int()
    .refine(year => year >= MIN_YEAR && year <= MAX_YEAR, refuseWith('year_out_of_range'));
export const instantField = z.iso
    .datetime({ offset: true, abort: true })
    .refine(hasSupportedYear, refuseWith('year_out_of_range'));

const moneyField = z.number().max(MAX_AMOUNT).refine(hasWholeCents, refuseWith('too_many_decimals'));

export const amountField = moneyField.positive();
export const zeroOrAmountField = moneyField.min(0);
export const currencyField = z
    .string()
    .trim()
    .toUpperCase()
    .refine(code => /^[A-Z]{3}$/.test(code), refuseWith('invalid_currency'));

export const idParams = z.object({ id: idField });

export const pageQuery = z.object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: z.string().max(2000).optional(),
});

export const requireDateOrder = schema =>
    schema.refine(
        ({ startDate, endDate }) => endDate >= startDate,
        refuseWith('end_before_start', 'endDate'),
    );
