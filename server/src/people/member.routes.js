import { idParams, nameField, pageQuery } from '@rekan/rules/schemas/fields';
import { memberChangesSchema, memberQuery } from '@rekan/rules/schemas/people';
import { loadPage } from '../database/pagination.js';
import { defineRoute, requireFound } from '../http/route.js';
import { updateMember } from './memberChanges.js';
import { findMember } from './members.js';
import { loadMemberProfile, selectMemberProfiles } from './profiles.js';
import { loadMemberPage } from './search.js';

const STATUS_CONDITIONS = {
    active: 'active and user_id is not null',
    invited: 'active and user_id is null',
    inactive: 'not active',
};

const DEPARTMENT_ORDER = { direction: 'asc', keys: { 'members.department': nameField } };

export const memberRoutes = [
    defineRoute('GET /admin/members', {
        summary: 'List the members by name',
        access: 'hr_admin',
        input: { query: memberQuery },
        handle: context => {
            const { status } = context.query;
            const members = selectMemberProfiles(context);
            if (status) {
                members.whereRaw(STATUS_CONDITIONS[status]);
            }
            return loadMemberPage(members, context.query, { matchesEmployeeNo: true });
        },
    }),

    defineRoute('GET /admin/members/:id', {
        summary: 'Read a member',
        access: 'hr_admin',
        input: { params: idParams },
        handle: context => loadMemberProfile(context, context.params.id),
    }),

    defineRoute('PATCH /admin/members/:id', {
        summary: 'Change, deactivate or reactivate a member',
        access: 'hr_admin',
        input: { params: idParams, body: memberChangesSchema },
        orgLock: 'exclusive',
        handle: async context => {
            const member = requireFound(await findMember(context, context.params.id));
            await updateMember(context, member, context.body);
            return loadMemberProfile(context, member.id);
        },
    }),

    defineRoute('GET /admin/departments', {
        summary: 'List the departments that have active members',
        access: 'hr_admin',
        input: { query: pageQuery },
        handle: ({ db, orgId, query }) => {
            const departments = db('members')
                .where({ orgId, active: true })
                .whereNot({ department: '' })
                .groupBy('department')
                .select('department')
                .count({ memberCount: '*' });
            return loadPage(departments, query, DEPARTMENT_ORDER);
        },
    }),
];
