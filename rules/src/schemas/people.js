import * as z from 'zod';
import {
    createTextField,
    emailField,
    idField,
    nameField,
    optionalNameField,
    pageQuery,
    refuseWith,
} from './fields.js';

export const ROLES = ['employee', 'approver', 'hr_admin'];
export const APPROVING_ROLES = ['approver', 'hr_admin'];
export const MEMBER_STATUSES = ['active', 'invited', 'inactive'];

// Unlike other dates, this one can lie before 2000.
const joinDateField = z.iso
    .date({ abort: true })
    .refine(date => date >= '1950' && date < '2101', refuseWith('invalid_date'));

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
    joinDate: joinDateField.nullish(),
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
