// Who may decide a step. A caller acts as an identity: their own, or that of a member whose deputy they are.
import { prepareQuery } from '../database/sql.js';

const listIdentities = caller => [caller.member, ...caller.principals];

const isParty = (step, memberId) => memberId === step.requesterId || memberId === step.excludedId;

/** Returns the identity ({id, role}) as which `caller` may decide `step`, or undefined. */
export const findActingIdentity = (caller, step) => {
    if (isParty(step, caller.member.id)) {
        return undefined;
    }
    return listIdentities(caller).find(
        ({ id, role }) =>
            !isParty(step, id) && (step.approverRole ? step.approverRole === role : step.approverId === id),
    );
};

const IDENTITIES_SQL = `
    select cast(:memberId as uuid) as id, cast(:role as text) as role
    union all
    select id, role from deputies join members on members.id = deputies.member_id
    where deputy_id = :memberId and period @> cast(:now as timestamptz)`;

const selectWaitingSteps = approverCondition => `
    select id, seq from approval_steps
    where ${approverCondition} and decision = 'pending' and waiting_since is not null
        and not array[requester_id, excluded_id] && array[identity.id, cast(:memberId as uuid)]`;

/** findActingIdentity as SQL: the id and seq of each step that waits for the caller. Takes getInboxBindings. */
export const INBOX_STEPS_SQL = `
    select distinct step.* from (${IDENTITIES_SQL}) identity, lateral (
        ${selectWaitingSteps('approver_id = identity.id')}
        union all ${selectWaitingSteps('org_id = :orgId and approver_role = identity.role')}
    ) step`;

export const getInboxBindings = ({ orgId, now, caller: { member } }) => ({
    orgId,
    now,
    memberId: member.id,
    role: member.role,
});

// The subqueries hide which binding is null. PostgreSQL would otherwise plan the statement for each call.
const selectRecipients = prepareQuery(`
    with approvers as (
        select id from members where id = (select cast(:approverId as uuid))
        union all
        select id from members 
        where org_id = :orgId and role = (select cast(:approverRole as text)) and active and role <> 'employee'
    )
    select id, (select deputy_id from deputies
        where member_id = approvers.id and period @> cast(:now as timestamptz)) as deputy_id
    from approvers`);

/** Returns the ids of everyone who may decide the undecided `step` now, deputies included. */
export const listStepRecipientIds = async ({ db, orgId, now }, step) => {
    const { approverId, approverRole } = step;
    const approvers = await selectRecipients(db, { orgId, now, approverId, approverRole });
    return approvers
        .filter(({ id }) => !isParty(step, id))
        .flatMap(({ id, deputyId }) => (deputyId && !isParty(step, deputyId) ? [id, deputyId] : [id]));
};
