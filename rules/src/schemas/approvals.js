import * as z from 'zod';
import { dateField, idField, optionalNoteField } from './fields.js';
import { requireDateRange } from './payloads.js';

export const MAX_BULK_APPROVALS = 100;

export const bulkApprovalSchema = z.object({ stepIds: z.array(idField).min(1).max(MAX_BULK_APPROVALS) });

export const reassignmentSchema = z.object({ approverId: idField, reason: optionalNoteField.optional() });

export const deputySchema = requireDateRange(
    z.object({ memberId: idField, startDate: dateField, endDate: dateField }),
);
