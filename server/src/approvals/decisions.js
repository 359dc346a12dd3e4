import { Refusal } from '@rekan/rules/refusal';
import { prepareQuery } from '../database/sql.js';
import { requireFound } from '../http/route.js';
import { lockMember } from '../people/members.js';
import { findRequest } from '../requests/requestStore.js';
import { canSeeRequest } from '../requests/visibility.js';
import { findActingIdentity, listStepRecipientIds } from './eligibility.js';
import { advanceRequest, closeRequest, notifyOutcome, replaceStep } from './progress.js';

const selectStepOwner = prepareQuery(
    'select request_id, requester_id from approval_steps where org_id = :orgId and id = :stepId',
);

/** Locks the step's requester, and returns the current {request, requester, step}. */
export const lockStep = async (context, stepId) => {
    const [owner] = await selectStepOwner(context.db, { orgId: context.orgId, stepId });
    const requester = await lockMember(context, requireFound(owner).requesterId);
    const request = await findRequest(context, owner.requestId);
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
    const status =
        decision === 'approved'
            ? await advanceRequest(context, request, requester, steps)
            : await closeRequest(context, request, steps, 'rejected');

    notifyOutcome(context, request, status);
    outbox.publishChange(await listStepRecipientIds(context, step), 'request', request.id);
    outbox.addAuditEntry(`request.${decision}`, {
        refId: request.id,
        memberId: requester.id,
        before: { status: request.status },
        after: { type: request.type, status },
        reason: comment,
    });
    return request.id;
};
