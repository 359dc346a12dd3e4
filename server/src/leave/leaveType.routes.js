import { getYear } from '@rekan/rules/dates';
import { idParams, pageQuery } from '@rekan/rules/schemas/fields';
import { leaveTypeSchema } from '@rekan/rules/schemas/leave';
import { pick } from 'es-toolkit';
import { diffFields } from '../audit/diff.js';
import { iterateBatches, MEMBER_NAME_ORDER, slicePage } from '../database/pagination.js';
import { defineRoute, requireFound } from '../http/route.js';
import { selectMembers } from '../people/members.js';
import { requireCoveredBalances } from './accounts.js';
import { insertLeaveType, listLeaveTypes, POLICY_FIELDS, presentLeaveType } from './leaveTypes.js';

const listCurrentLeaveTypes = async context =>
    (await listLeaveTypes(context)).map(leaveType =>
        presentLeaveType(leaveType, getYear(context.caller.today), context.language),
    );

const loadLeaveType = async (context, id) =>
    requireFound((await listCurrentLeaveTypes(context)).find(leaveType => leaveType.id === id));

const saveCurrentPolicy = async (context, leaveType) => {
    const { db, caller } = context;
    const leaveTypeId = leaveType.id;
    const year = getYear(caller.today);
    await db('leavePolicies')
        .insert({ ...pick(leaveType, POLICY_FIELDS), leaveTypeId, year })
        .onConflict(['leaveTypeId', 'year'])
        .merge();

    const affectedMembers = selectMembers(context).whereExists(
        db('leaveLedger').whereRaw('member_id = members.id').where({ leaveTypeId }).where('year', '>=', year),
    );
    for await (const members of iterateBatches(affectedMembers, MEMBER_NAME_ORDER)) {
        await requireCoveredBalances(context, members, 'annualQuota');
    }
};

export const leaveTypeRoutes = [
    defineRoute('GET /leave-types', {
        summary: "List the leave types with this year's policy",
        access: 'member',
        input: { query: pageQuery },
        handle: async context => slicePage(await listCurrentLeaveTypes(context), context.query),
    }),

    defineRoute('POST /admin/leave-types', {
        summary: 'Add a leave type',
        access: 'hr_admin',
        input: { body: leaveTypeSchema },
        idempotent: true,
        handle: async context => {
            const { caller, outbox, body } = context;
            const id = await insertLeaveType(context, body, getYear(caller.today));
            outbox.addAuditEntry('leave_type.created', { refId: id, after: body });
            return loadLeaveType(context, id);
        },
    }),

    defineRoute('PATCH /admin/leave-types/:id', {
        summary: 'Change a leave type; its policy changes from this year on',
        access: 'hr_admin',
        input: { params: idParams, body: leaveTypeSchema.partial() },
        orgLock: 'exclusive',
        handle: async context => {
            const { db, outbox, params, body } = context;
            const leaveType = await loadLeaveType(context, params.id);
            const diff = diffFields(leaveType, body);
            if (!diff) {
                return leaveType;
            }
            const updatedType = { ...leaveType, ...body };
            const renaming = diff.after.name && { name: diff.after.name, indonesianName: null };
            await db('leaveTypes')
                .where(params)
                .update({ requiresAttachment: updatedType.requiresAttachment, ...renaming });
            if (POLICY_FIELDS.some(field => field in diff.after)) {
                await saveCurrentPolicy(context, updatedType);
            }
            outbox.addAuditEntry('leave_type.updated', { refId: leaveType.id, ...diff });
            return updatedType;
        },
    }),
];
