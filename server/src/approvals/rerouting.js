import { Refusal } from '@rekan/rules/refusal';
import { routeToMember, routeToRole } from '@rekan/rules/routing';
import { findMember, loadActiveMember } from '../people/members.js';
import { findRequest } from '../requests/requestStore.js';
import { lockStep, requireUndecided } from './decisions.js';
import { listStepRecipientIds } from './eligibility.js';
import { advanceRequest, closeRequest, notifyOutcome, replaceStep } from './progress.js';
import { appendFallbackStep, loadRoutingData, toRoutedFields } from './routing.js';

const STRANDED_STEPS = `
    select request_id, array_agg(cast(id as text)) as step_ids from approval_steps step
    where org_id = :orgId and decision = 'pending'
        and not exists (select from members where id = step.approver_id and active)
        and not exists (
            select from members
            where org_id = :orgId and role = step.approver_role and active and role <> 'employee'
                and id <> step.requester_id and id is distinct from step.excluded_id)
    group by request_id`;

// When a move skips the last step, nobody is left to react to a refused approval, so it becomes a rejection.
const advanceOrReject = async (context, request, requester, steps) => {
    try {
        return await advanceRequest(context, request, requester, steps);
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        const comment = error.toBody(requester.language).message;
        return closeRequest(context, request, replaceStep(steps, steps.at(-1).id, { comment }), 'rejected');
    }
};

const rerouteRequest = async (context, { requestId, stepIds }) => {
    const request = await findRequest(context, requestId);
    const requester = await findMember(context, request.memberId);
    const { parties } = await loadRoutingData(context, request, requester);
    const reroutedSteps = request.steps.map(step =>
        stepIds.includes(step.id)
            ? { ...step, ...toRoutedFields(routeToRole(step.approverRole ?? 'hr_admin', parties)) }
            : step,
    );
    const steps = appendFallbackStep(context, request, reroutedSteps, parties);
    const status = await advanceOrReject(context, request, requester, steps);
    if (status !== 'pending') {
        notifyOutcome(context, request, status);
    }
    context.outbox.addAuditEntry('request.rerouted', {
        refId: requestId,
        memberId: requester.id,
        after: { type: request.type, status },
    });
};

/** Moves every undecided step that nobody can decide any more. Needs the organization's exclusive lock. */
export const rerouteStrandedSteps = async context => {
    for (const stranded of await context.db.raw(STRANDED_STEPS, { orgId: context.orgId })) {
        await rerouteRequest(context, stranded);
    }
};

/** Gives an undecided step to `approverId`, and returns the request's id. */
export const reassignStep = async (context, stepId, { approverId, reason }) => {
    const { outbox } = context;
    const { request, requester, step } = await lockStep(context, stepId);
    requireUndecided(request, step);
    const approver = await loadActiveMember(context, approverId, 'approverId');
    const { parties } = await loadRoutingData(context, request, requester, [approverId]);
    const route = routeToMember(approverId, parties);
    if (route.skipReason) {
        throw new Refusal('approver_is_party', { field: 'approverId' });
    }

    await advanceRequest(
        context,
        request,
        requester,
        replaceStep(request.steps, stepId, toRoutedFields(route)),
    );
    outbox.publishChange(await listStepRecipientIds(context, step), 'request', request.id);
    outbox.addAuditEntry('request.reassigned', {
        refId: request.id,
        memberId: requester.id,
        before: { approverName: step.approverName },
        after: { type: request.type, approverName: approver.name },
        reason,
    });
    return request.id;
};
