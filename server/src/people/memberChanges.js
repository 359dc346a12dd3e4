// Every function here needs the organization's exclusive lock.
import { Refusal } from '@rekan/rules/refusal';
import { endSessions } from '../accounts/sessions.js';
import { rerouteStrandedSteps } from '../approvals/rerouting.js';
import { diffFields } from '../audit/diff.js';
import { moveStrandedBills } from '../bills/bills.js';
import { requireCoveredBalances } from '../leave/accounts.js';
import { withdrawPendingRequests } from '../requests/withdrawal.js';
import { requireValidManager } from './hierarchy.js';
import { loadActiveMember, MEMBER_FIELDS } from './members.js';

const JOB_DETAIL_FIELDS = ['role', 'managerId', 'workplaceId', 'position', 'department', 'grade'];

export const createMember = async (context, fields) => {
    const { db, orgId, caller, language, outbox } = context;
    if (fields.managerId) {
        await loadActiveMember(context, fields.managerId, 'managerId');
    }
    const [member] = await db('members').insert(
        { ...fields, orgId, language, createdOn: caller.today },
        MEMBER_FIELDS,
    );
    outbox.addAuditEntry('member.created', { refId: member.id, memberId: member.id, after: fields });
    return member;
};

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
export const recordMemberUpdate = ({ actorId, outbox }, member, diff) => {
    const { id, userId } = member;
    outbox.addAuditEntry(getAuditAction(diff.after), { refId: id, memberId: id, ...diff });
    if (userId && id !== actorId && JOB_DETAIL_FIELDS.some(field => field in diff.after)) {
        outbox.notifyMembers([id], { kind: 'job_details_changed', refId: id });
    }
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
        await db('invites').where({ memberId: member.id, used: false }).delete();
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
