import { findActingIdentity } from '../approvals/eligibility.js';
import { requireFound } from '../http/route.js';
import { findRequest } from './requestStore.js';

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

/** Adds `decidableStepId`: the id of the step that waits for the caller, or null. */
export const presentRequest = ({ caller }, request) => ({
    ...request,
    decidableStepId:
        request.steps.find(step => step.waitingSince && findActingIdentity(caller, step))?.id ?? null,
});

export const reloadRequest = async (context, id) => presentRequest(context, await findRequest(context, id));
