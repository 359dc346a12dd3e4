import { compact } from 'es-toolkit';
import { listStepRecipientIds } from '../approvals/eligibility.js';
import { closeRequest } from '../approvals/progress.js';
import { findRequest } from './requestStore.js';
import { REQUEST_TYPE_MODULES } from './types/index.js';

/** Returns the refusal code that stops the owner from withdrawing `request` on the date `today`, or null. */
export const findWithdrawalProblem = (request, today) => {
    const { findRevocationProblem } = REQUEST_TYPE_MODULES[request.type];
    if (request.status === 'draft' || request.status === 'pending') {
        return null;
    }
    if (request.status === 'approved' && findRevocationProblem) {
        return findRevocationProblem(request, today);
    }
    return request.status === 'withdrawn' ? 'request_withdrawn' : 'request_not_withdrawable';
};

export const withdrawRequest = async (context, request) => {
    const { id, memberId, memberName, type, status, steps } = request;
    await closeRequest(context, request, steps, 'withdrawn');
    if (status === 'draft') {
        return;
    }
    const waitingStep = steps.find(step => step.waitingSince);
    const approverIds = compact([
        ...steps
            .filter(step => step.decision === 'approved')
            .flatMap(step => [step.approverId, step.decidedBy]),
        ...(waitingStep ? await listStepRecipientIds(context, waitingStep) : []),
    ]);
    const params = { name: memberName, requestType: type };
    context.outbox.notifyMembers(approverIds, { kind: 'request_withdrawn', refId: id, params });
    context.outbox.addAuditEntry('request.withdrawn', {
        refId: id,
        memberId,
        before: { status },
        after: { type, status: 'withdrawn' },
    });
};

export const withdrawPendingRequests = async (context, memberId) => {
    for (const id of await context.db('requests').where({ memberId, status: 'pending' }).pluck('id')) {
        await withdrawRequest(context, await findRequest(context, id));
    }
};
