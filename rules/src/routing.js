// A step is assigned to one member (approverId) or to every active holder of a role (approverRole).
//
// `parties` is {requesterId, managerId, targetId, activeIds, holderIdsByRole}: targetId is the subject
// of a job change, activeIds are those of the named approvers who are active, and holderIdsByRole has
// at least three active holders of each role where that many exist.

const HR_ROLE = 'hr_admin';

const findSkipReason = (candidateIds, { requesterId, targetId }) => {
    if (candidateIds.some(id => id !== requesterId && id !== targetId)) {
        return null;
    }
    return candidateIds.includes(requesterId) ? 'requester' : 'target';
};

export const routeToRole = (role, parties) => {
    const approverRole = parties.holderIdsByRole[role].length > 0 ? role : HR_ROLE;
    return {
        approverId: null,
        approverRole,
        excludedId: parties.targetId,
        skipReason: findSkipReason(parties.holderIdsByRole[approverRole], parties),
    };
};

export const routeToMember = (memberId, parties) => {
    if (!parties.activeIds.includes(memberId)) {
        return routeToRole(HR_ROLE, parties);
    }
    return {
        approverId: memberId,
        approverRole: null,
        excludedId: parties.targetId,
        skipReason: findSkipReason([memberId], parties),
    };
};

export const routeChainStep = ({ kind, value }, parties) => {
    if (kind === 'role') {
        return routeToRole(value, parties);
    }
    return routeToMember(kind === 'manager' ? parties.managerId : value, parties);
};

/** Returns the step to append when every step was skipped, or null when nobody else can decide. */
export const routeFallbackStep = parties => {
    const partiesWithoutTarget = { ...parties, targetId: null };
    const candidates = [
        routeToRole(HR_ROLE, parties),
        routeToRole(HR_ROLE, partiesWithoutTarget),
        routeToMember(parties.managerId, parties),
        routeToMember(parties.managerId, partiesWithoutTarget),
    ];
    return candidates.find(step => !step.skipReason) ?? null;
};

/** A chain step with `above` applies only when the request's amount or day count exceeds it. */
export const selectApplicableSteps = (chainSteps, quantity) =>
    chainSteps.filter(({ above }) => above === undefined || quantity > above);
