// Every function here needs the organization's exclusive lock.
import { randomUUID } from 'node:crypto';
import { Refusal } from '@rekan/rules/refusal';
import { pick } from 'es-toolkit';
import { endSessions } from '../accounts/sessions.js';
import { rerouteStrandedSteps } from '../approvals/rerouting.js';
import { diffFields } from '../audit/diff.js';
import { moveStrandedBills } from '../bills/bills.js';
import { toSnakeCase } from '../database/naming.js';
import { buildBulkInsert, buildColumnList, buildRecordset } from '../database/sql.js';
import { requireCoveredBalances } from '../leave/accounts.js';
import { withdrawPendingRequests } from '../requests/withdrawal.js';
import { requireValidManager } from './hierarchy.js';
import { loadActiveMember, MEMBER_FIELDS } from './members.js';

const JOB_DETAIL_FIELDS = ['role', 'managerId', 'workplaceId', 'position', 'department', 'grade'];

const DETAIL_COLUMNS = {
    name: 'text',
    email: 'text',
    role: 'text',
    managerId: 'uuid',
    workplaceId: 'uuid',
    position: 'text',
    department: 'text',
    grade: 'text',
    employeeNo: 'text',
    joinDate: 'date',
};
const DETAIL_FIELDS = Object.keys(DETAIL_COLUMNS);

const INSERT_MEMBERS = buildBulkInsert('members', 'rows', {
    ...DETAIL_COLUMNS,
    id: 'uuid',
    orgId: 'uuid',
    language: 'text',
    createdOn: 'date',
});

const UPDATE_DETAILS = `
    update members set (${DETAIL_FIELDS.map(toSnakeCase)}) = (${buildColumnList('details', DETAIL_FIELDS)})
    from ${buildRecordset('details', { ...DETAIL_COLUMNS, id: 'uuid' })} where members.id = details.id`;

/** Inserts validated `members`, each with its `id`, with one statement. */
export const createMembers = async ({ db, orgId, caller, language, outbox }, members) => {
    const defaults = { orgId, language, createdOn: caller.today, position: '', department: '', grade: '' };
    await db.raw(INSERT_MEMBERS, {
        rows: JSON.stringify(members.map(member => ({ ...defaults, ...member }))),
    });
    for (const member of members) {
        const after = pick(member, DETAIL_FIELDS);
        outbox.addAuditEntry('member.created', { refId: member.id, memberId: member.id, after });
    }
};

export const createMember = async (context, fields) => {
    if (fields.managerId) {
        await loadActiveMember(context, fields.managerId, 'managerId');
    }
    const id = randomUUID();
    await createMembers(context, [{ ...fields, id }]);
    return context.db('members').where({ id }).first(MEMBER_FIELDS);
};

const revokeUnusedInvites = ({ db }, memberIds) =>
    db('invites').whereRaw('member_id = any(?)', [memberIds]).where({ used: false }).delete();

/** Call after members were deactivated or changed role. */
export const settleRoleChanges = async context => {
    const { db, orgId } = context;
    const hrAdmin = await db('members')
        .where({ orgId, role: 'hr_admin', active: true })
        .whereNotNull('userId')
        .first('id');
    if (!hrAdmin) {
        throw new Refusal('last_hr_admin');
    }
    await rerouteStrandedSteps(context);
    await moveStrandedBills(context);
};

const revokeAccess = async (context, { id, userId }) => {
    const { db } = context;
    await endSessions(context, { memberId: id });
    await db('passwordResets').where({ userId }).delete();
    await db('deputies').where({ memberId: id }).orWhere({ deputyId: id }).delete();
};

const getAuditAction = ({ active }) => {
    if (active === undefined) {
        return 'member.updated';
    }
    return active ? 'member.reactivated' : 'member.deactivated';
};

/** Adds the audit entry for `diff` ({before, after}) and tells the member about a change to their job. */
const recordMemberUpdate = ({ actorId, outbox }, member, diff) => {
    const { id, userId } = member;
    outbox.addAuditEntry(getAuditAction(diff.after), { refId: id, memberId: id, ...diff });
    if (userId && id !== actorId && JOB_DETAIL_FIELDS.some(field => field in diff.after)) {
        outbox.notifyMembers([id], { kind: 'job_details_changed', refId: id });
    }
};

/** Applies each validated {member, changes} in `updates` with one statement. It does not settle role changes. */
export const updateMemberDetails = async (context, updates) => {
    const details = updates.map(({ member, changes }) => ({ ...member, ...changes }));
    await context.db.raw(UPDATE_DETAILS, { details: JSON.stringify(details) });
    updates.forEach(({ member, changes }) =>
        recordMemberUpdate(context, member, diffFields(member, changes)),
    );
    await revokeUnusedInvites(
        context,
        updates.filter(({ changes }) => changes.email).map(({ member }) => member.id),
    );
};

export const updateMember = async (context, member, requestedChanges) => {
    const { db, now } = context;
    const diff = diffFields(member, requestedChanges);
    if (!diff) {
        return member;
    }
    const changes = diff.after;
    const updatedMember = { ...member, ...changes };
    if (changes.email && member.userId) {
        throw new Refusal('email_locked', { field: 'email' });
    }
    if (changes.managerId) {
        await requireValidManager(context, member.id, changes.managerId, 'managerId');
    }

    const activeSince = changes.active && member.userId ? now : undefined;
    await db('members')
        .where({ id: member.id })
        .update({ ...changes, activeSince });
    recordMemberUpdate(context, member, diff);

    if ('joinDate' in changes) {
        await requireCoveredBalances(context, [updatedMember], 'joinDate');
    }
    if (changes.email || changes.active === false) {
        await revokeUnusedInvites(context, [member.id]);
    }
    if (changes.active === false) {
        await revokeAccess(context, member);
        await withdrawPendingRequests(context, member.id);
    }
    if (changes.active === false || changes.role) {
        await settleRoleChanges(context);
    }
    return updatedMember;
};
