import * as z from 'zod';
import { isTimeZone } from '../timeZones.js';
import { newPasswordField } from './accounts.js';
import {
    createTextField,
    currencyField,
    dateField,
    emailField,
    nameField,
    refuseWith,
    timeField,
    yearField,
} from './fields.js';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const isSet = value => value !== null && value !== undefined;

/** The fields that an organization and a workplace have in common. */
export const scheduleFields = z.object({
    name: nameField,
    timeZone: createTextField(64).min(1, { abort: true }).refine(isTimeZone, refuseWith('invalid_time_zone')),
    workStart: timeField,
    workEnd: timeField,
    workDays: z
        .array(z.number().int().min(1).max(7))
        .min(1)
        .max(7)
        .transform(days => WEEKDAYS.filter(day => days.includes(day)))
        .optional(),
    graceMinutes: z.number().int().min(0).max(240).optional(),
    officeLat: z.number().min(-90).max(90).nullish(),
    officeLng: z.number().min(-180).max(180).nullish(),
    radiusM: z.number().positive().max(100_000).nullish(),
});

/** Adds the rules that span several of `scheduleFields`. */
const requireConsistentSchedule = schema =>
    schema
        .refine(({ workStart, workEnd }) => workStart !== workEnd, refuseWith('empty_work_hours', 'workEnd'))
        .refine(
            ({ officeLat, officeLng, radiusM }) => isSet(officeLat) || !(isSet(officeLng) || isSet(radiusM)),
            refuseWith('office_position_incomplete', 'officeLat'),
        )
        .refine(
            ({ officeLat, officeLng }) => isSet(officeLng) || !isSet(officeLat),
            refuseWith('office_position_incomplete', 'officeLng'),
        );

export const newOrgSchema = requireConsistentSchedule(
    scheduleFields.extend({
        admin: z.object({ name: nameField, email: emailField, password: newPasswordField }),
    }),
);

const orgFields = scheduleFields.extend({ currency: currencyField });

export const orgSchema = requireConsistentSchedule(orgFields);

export const orgChangesSchema = orgFields.partial();

export const workplaceSchema = requireConsistentSchedule(scheduleFields);

export const holidaySchema = z.object({ date: dateField, name: nameField });

export const bundledHolidaysSchema = z.object({ year: yearField, kind: z.enum(['national', 'collective']) });
