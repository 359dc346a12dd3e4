import { Refusal } from '@rekan/rules/refusal';
import { buildColumnList, prepareQuery } from '../database/sql.js';
import { requireFound } from '../http/route.js';
import { selectSchedule } from '../organization/schedule.js';

export const MEMBER_FIELDS = [
    'id',
    'orgId',
    'userId',
    'name',
    'email',
    'role',
    'managerId',
    'workplaceId',
    'position',
    'department',
    'grade',
    'employeeNo',
    'joinDate',
    'active',
    'language',
    'bannersEnabled',
    'emailEnabled',
    'createdOn',
];

const buildMemberSql = idSql => `
    select ${buildColumnList('members', MEMBER_FIELDS)}, ${selectSchedule('members')} as schedule
    from members where members.org_id = :orgId and members.id = ${idSql}`;

const selectMember = prepareQuery(buildMemberSql(':memberId'));

// An advisory lock, because a job change updates its target's row while it holds its requester's lock.
export const prepareMemberLock = idSql =>
    prepareQuery(`
    select member.* from (${buildMemberSql(idSql)}) member,
        pg_advisory_xact_lock(hashtextextended(cast(member.id as text), 0))`);

const selectLockedMember = prepareMemberLock(':memberId');
const takeMemberLock = prepareQuery('select pg_advisory_xact_lock(hashtextextended(:memberId, 0))');

export const selectMembers = ({ db, orgId }) =>
    db('members')
        .where('members.orgId', orgId)
        .select([...MEMBER_FIELDS, 'sortName'].map(field => `members.${field}`));

/** Returns the organization's member with their `schedule`, or undefined. */
export const findMember = async ({ db, orgId }, memberId) => (await selectMember(db, { orgId, memberId }))[0];

/** Like findMember, and serializes the writes to the member's requests, leave and attendance. */
export const lockMember = async ({ db, orgId }, memberId) =>
    (await selectLockedMember(db, { orgId, memberId }))[0];

/** lockMember for the caller, whose row and schedule are loaded already. */
export const lockCaller = async ({ db, caller }) => {
    await takeMemberLock(db, { memberId: caller.member.id });
    return { ...caller.member, schedule: caller.schedule };
};

/** Returns `member`, or refuses the input `field` that named them. */
export const requireMember = (member, field) => {
    if (!member) {
        throw new Refusal('unknown_member', { field });
    }
    return member;
};

export const loadActiveMember = async (context, memberId, field) => {
    const member = await findMember(context, memberId);
    return requireMember(member?.active && member, field);
};

/** Attendance and leave balances are visible to their owner, the owner's manager and HR admins. */
export const loadSelfOrSupervised = async (context, memberId) => {
    const { caller } = context;
    if (!memberId || memberId === caller.member.id) {
        return { ...caller.member, schedule: caller.schedule };
    }
    const member = await findMember(context, memberId);
    return requireFound((caller.isHrAdmin || member?.managerId === caller.member.id) && member);
};

export const listHrAdminIds = ({ db, orgId }) =>
    db('members').where({ orgId, role: 'hr_admin', active: true }).pluck('id');
