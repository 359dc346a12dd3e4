import { Refusal } from '@rekan/rules/refusal';
import { requireFound } from '../http/route.js';
import { prepareMemberLock } from '../people/members.js';
import { prepareRequestQuery } from '../requests/requestStore.js';
import { canSeeRequest } from '../requests/visibility.js';
import { findActingIdentity, listStepRecipientIds } from './eligibility.js';
import { advanceRequest, closeRequest, notifyOutcome, replaceStep } from './progress.js';

const selectStepColumn = column => `(select ${column} from approval_steps where id = :stepId)`;

const selectLockedRequester = prepareMemberLock(selectStepColumn('requester_id'));
const selectRequestOfStep = prepareRequestQuery(selectStepColumn('request_id'));

/** Locks the step's requester, and returns the current {request, requester, step}. */
export const lockStep = async ({ db, orgId }, stepId) => {
    const [requester] = await selectLockedRequester(db, { orgId, stepId });
    const [request] = await selectRequestOfStep(db, { orgId, stepId });
    requireFound(requester && request);
    return { request, requester, step: request.steps.find(({ id }) => id === stepId) };
};

export const requireUndecided = (request, step) => {
    if (request.status === 'withdrawn') {
        throw new Refusal('request_withdrawn');
    }
    if (step.decision !== 'pending') {
        throw new Refusal('step_already_decided');
    }
};

/** Records the caller's decision on a step, and returns the request's id. */
export const decideStep = async (context, stepId, { decision, comment }) => {
    const { now, caller, actorId, outbox } = context;
    const { request, requester, step } = await lockStep(context, stepId);
    const identity = findActingIdentity(caller, step);
    if (!identity) {
        throw new Refusal(canSeeRequest(caller, request) ? 'forbidden' : 'not_found');
    }
    requireUndecided(request, step);
    if (!step.waitingSince) {
        throw new Refusal('step_not_current');
    }

    const steps = replaceStep(request.steps, stepId, {
        decision,
        comment: comment || null,
        approverId: identity.id,
        decidedBy: actorId,
        decidedAt: now,
        waitingSince: null,
    });
    const [recipientIds, status] = await Promise.all([
        listStepRecipientIds(context, step),
        decision === 'approved'
            ? advanceRequest(context, request, requester, steps)
            : closeRequest(context, request, steps, 'rejected'),
    ]);

    notifyOutcome(context, request, status);
    outbox.publishChange(recipientIds, 'request', request.id);
    outbox.addAuditEntry(`request.${decision}`, {
        refId: request.id,
        memberId: requester.id,
        before: { status: request.status },
        after: { type: request.type, status },
        reason: comment,
    });
    return request.id;
};
