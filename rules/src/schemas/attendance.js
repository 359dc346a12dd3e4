import * as z from 'zod';
import { BOARD_STATUSES } from '../attendance.js';
import { idField, instantField, monthField, noteField, pageQuery, timeField } from './fields.js';

// Strict, so that a client that sends coordinates is refused.
export const clockTapSchema = z.strictObject({
    deviceTime: instantField.transform(text => new Date(text)),
    withinRadius: z.boolean().nullish(),
});

export const clockHeadersSchema = z.object({
    'x-clock-intent': z.enum(['in', 'out']).optional(),
    'x-clock-source': z.enum(['live', 'queue']).optional(),
});

export const attendanceQuery = pageQuery.extend({
    month: monthField.optional(),
    memberId: idField.optional(),
});

export const boardQuery = pageQuery.extend({ status: z.enum(BOARD_STATUSES).optional() });

export const correctedTimeField = z.union([timeField, instantField]).nullable();

export const correctionSchema = z.object({
    clockIn: correctedTimeField.optional(),
    clockOut: correctedTimeField.optional(),
    reason: noteField,
});
