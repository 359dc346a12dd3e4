// Moves a request through its steps. Needs the requester's lock or the organization's exclusive lock.
import { REQUEST_TYPE_MODULES } from '../requests/types/index.js';
import { listStepRecipientIds } from './eligibility.js';
import { saveProgress } from './stepStore.js';

export const replaceStep = (steps, stepId, fields) =>
    steps.map(step => (step.id === stepId ? { ...step, ...fields } : step));

const waitForStep = async (context, request, requester, steps, nextStep) => {
    const { now, outbox } = context;
    const progress = {
        status: 'pending',
        currentStep: nextStep.index,
        steps: replaceStep(steps, nextStep.id, { waitingSince: nextStep.waitingSince ?? now }),
    };
    const [recipientIds] = await Promise.all([
        nextStep.waitingSince ? [] : listStepRecipientIds(context, nextStep),
        saveProgress(context, request.id, progress),
    ]);
    const params = { name: requester.name, requestType: request.type };
    outbox.notifyMembers(recipientIds, { kind: 'step_waiting', refId: request.id, params });
};

const approveRequest = async (context, request, requester, steps) => {
    const typeModule = REQUEST_TYPE_MODULES[request.type];
    await typeModule.verifyApproval?.(context, request, requester);
    const progress = { status: 'approved', currentStep: Math.max(0, steps.length - 1), steps };
    await Promise.all([
        saveProgress(context, request.id, progress),
        typeModule.applyApproval?.(context, request, requester),
    ]);
};

/** Saves `steps` and hands the request to the first undecided one, or approves it. Returns its status. */
export const advanceRequest = async (context, request, requester, steps) => {
    const nextStep = steps.find(step => step.decision === 'pending');
    if (nextStep) {
        await waitForStep(context, request, requester, steps, nextStep);
    } else {
        await approveRequest(context, request, requester, steps);
    }
    context.outbox.publishChange([requester.id], 'request', request.id);
    return nextStep ? 'pending' : 'approved';
};

/** Ends a request with the `status` "rejected" or "withdrawn", and skips its undecided `steps`. */
export const closeRequest = async (context, request, steps, status) => {
    const closedFields = { decision: 'skipped', skipReason: 'closed', waitingSince: null };
    await saveProgress(context, request.id, {
        status,
        currentStep: request.currentStep,
        steps: steps.map(step => (step.decision === 'pending' ? { ...step, ...closedFields } : step)),
    });
    if (request.status !== 'draft') {
        await REQUEST_TYPE_MODULES[request.type].release?.(context, request);
    }
    context.outbox.publishChange([request.memberId], 'request', request.id);
    return status;
};

const OUTCOME_KINDS = {
    pending: 'step_approved',
    approved: 'request_approved',
    rejected: 'request_rejected',
};

export const notifyOutcome = ({ caller, outbox }, request, status) =>
    outbox.notifyMembers([request.memberId], {
        kind: OUTCOME_KINDS[status],
        refId: request.id,
        params: { name: caller.member.name, requestType: request.type },
    });
