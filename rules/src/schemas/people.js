import * as z from 'zod';
import {
    createTextField,
    dateField,
    emailField,
    idField,
    nameField,
    optionalNameField,
    pageQuery,
} from './fields.js';

export const ROLES = ['employee', 'approver', 'hr_admin'];
export const APPROVING_ROLES = ['approver', 'hr_admin'];
export const MEMBER_STATUSES = ['active', 'invited', 'inactive'];

export const inviteSchema = z.object({
    name: nameField,
    email: emailField,
    role: z.enum(ROLES),
    managerId: idField.nullish(),
    position: optionalNameField.optional(),
    department: optionalNameField.optional(),
    grade: optionalNameField.optional(),
    employeeNo: createTextField(64)
        .transform(text => text || null)
        .nullish(),
    joinDate: dateField.nullish(),
    workplaceId: idField.nullish(),
});

export const memberChangesSchema = inviteSchema.extend({ active: z.boolean() }).partial();

export const colleagueQuery = pageQuery.extend({
    search: optionalNameField.optional(),
    canApprove: z.stringbool().optional(),
    managerId: idField.optional(),
});

export const memberQuery = pageQuery.extend({
    search: optionalNameField.optional(),
    status: z.enum(MEMBER_STATUSES).optional(),
});
