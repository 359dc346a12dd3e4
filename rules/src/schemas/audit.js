import * as z from 'zod';
import { idField, pageQuery } from './fields.js';

export const AUDITED_TYPES = [
    'member',
    'attendance',
    'request',
    'leave_balance',
    'payslip',
    'financial_record',
    'bill',
    'document',
    'announcement',
    'organization',
    'workplace',
    'holiday',
    'leave_type',
    'approval_chain',
];

export const auditQuery = pageQuery.extend({
    memberId: idField.optional(),
    refType: z.enum(AUDITED_TYPES).optional(),
    refId: idField.optional(),
});
