import { findActingIdentity } from '../approvals/eligibility.js';
import { requireFound } from '../http/route.js';
import { findRequest } from './requestStore.js';
import { findWithdrawalProblem } from './withdrawal.js';

const isApproverOfStep = (caller, step) => {
    if (step.skipReason === 'requester' || step.skipReason === 'target') {
        return false;
    }
    const { id, role } = caller.member;
    const holdsRole = step.approverRole === role && step.excludedId !== id;
    const standsIn = Boolean(step.waitingSince && findActingIdentity(caller, step));
    return step.approverId === id || step.decidedBy === id || holdsRole || standsIn;
};

/** A request is visible to its owner and, once submitted, to its approvers and HR admins. */
export const canSeeRequest = (caller, request) => {
    if (request.memberId === caller.member.id) {
        return true;
    }
    const isApprover = request.steps.some(step => isApproverOfStep(caller, step));
    return request.submittedAt !== null && (caller.isHrAdmin || isApprover);
};

export const loadVisibleRequest = async (context, id) => {
    const request = await findRequest(context, id);
    return requireFound(request && canSeeRequest(context.caller, request) && request);
};

/** Adds what the caller can do: `withdrawable`, and the `decidableStepId` that waits for them or null. */
export const presentRequest = ({ caller }, request) => ({
    ...request,
    withdrawable: request.memberId === caller.member.id && !findWithdrawalProblem(request, caller.today),
    decidableStepId:
        request.steps.find(step => step.waitingSince && findActingIdentity(caller, step))?.id ?? null,
});

/** Returns the reply to a write. The outbox is written in the same round trip. */
export const reloadRequest = async (context, id) => {
    const [request] = await Promise.all([findRequest(context, id), context.outbox.flush()]);
    return presentRequest(context, request);
};
