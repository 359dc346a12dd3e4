import * as z from 'zod';
import { MAX_AMOUNT } from '../limits.js';
import { createTextField, idField, optionalNoteField, pageQuery, refuseWith } from './fields.js';
import { APPROVING_ROLES } from './people.js';

export const REQUEST_TYPES = [
    'leave',
    'overtime',
    'travel',
    'advance',
    'job_change',
    'reimbursement',
    'attendance_fix',
    'remote_work',
];
export const REQUEST_STATUSES = ['draft', 'pending', 'approved', 'rejected', 'withdrawn'];
export const MAX_CHAIN_STEPS = 10;

export const requestTypeField = z.enum(REQUEST_TYPES);

export const saveRequestSchema = z.object({
    id: idField.optional(),
    type: requestTypeField,
    payload: z.looseObject({}),
    draft: z.boolean().default(false),
});

const MAX_DRAFT_LENGTH = 50_000;

const draftKey = createTextField(64);
const draftValue = z.union([optionalNoteField, z.number(), z.boolean(), z.null()]);

/** A draft may be incomplete, so only its shape and size are checked. */
export const draftPayloadSchema = z
    .record(draftKey, z.union([draftValue, z.array(z.record(draftKey, draftValue)).max(50)]))
    .refine(payload => JSON.stringify(payload).length <= MAX_DRAFT_LENGTH, refuseWith('draft_too_large'));

export const requestQuery = pageQuery.extend({
    type: requestTypeField.optional(),
    status: z.enum(REQUEST_STATUSES).optional(),
});

export const decisionSchema = z
    .object({ decision: z.enum(['approved', 'rejected']), comment: optionalNoteField.nullish() })
    .refine(
        ({ decision, comment }) => decision === 'approved' || Boolean(comment),
        refuseWith('comment_required', 'comment'),
    );

const thresholdField = z
    .number()
    .min(0)
    .max(MAX_AMOUNT)
    .nullable()
    .transform(threshold => threshold ?? undefined)
    .optional();

const chainStepSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('manager'), above: thresholdField }),
    z.object({ kind: z.literal('role'), value: z.enum(APPROVING_ROLES), above: thresholdField }),
    z.object({ kind: z.literal('member'), value: idField, above: thresholdField }),
]);

export const chainSchema = z.object({ steps: z.array(chainStepSchema).min(1).max(MAX_CHAIN_STEPS) });
