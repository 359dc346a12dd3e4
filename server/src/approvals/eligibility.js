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

/**
 * findActingIdentity as SQL: the ids of the waiting steps that the caller may decide.
 * Takes the bindings of getInboxBindings.
 */
export const INBOX_STEP_IDS_SQL = `
    select distinct step.id
    from unnest(cast(:identityIds as uuid[]), cast(:identityRoles as text[])) as identity (id, role)
    join approval_steps step on step.decision = 'pending'
        and (step.approver_id = identity.id or (step.org_id = :orgId and step.approver_role = identity.role))
    where step.waiting_since is not null
        and not array[step.requester_id, step.excluded_id] && array[identity.id, cast(:memberId as uuid)]`;

export const getInboxBindings = caller => ({
    orgId: caller.org.id,
    memberId: caller.member.id,
    identityIds: listIdentities(caller).map(({ id }) => id),
    identityRoles: listIdentities(caller).map(({ role }) => role),
});

const selectRecipients = prepareQuery(`
    with approvers as (
        select id from members where id = :approverId
        union all
        select id from members where org_id = :orgId and role = :approverRole and active and role <> 'employee'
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
