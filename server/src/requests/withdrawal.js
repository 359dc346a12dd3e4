import { Refusal } from '@rekan/rules/refusal';
import { compact } from 'es-toolkit';
import { listStepRecipientIds } from '../approvals/eligibility.js';
import { closeRequest } from '../approvals/progress.js';
import { findRequest } from './requestStore.js';
import { REQUEST_TYPE_MODULES } from './types/index.js';

export const requireWithdrawable = (request, today) => {
    const { requireRevocable } = REQUEST_TYPE_MODULES[request.type];
    if (request.status === 'withdrawn') {
        throw new Refusal('request_withdrawn');
    }
    if (request.status === 'rejected' || (request.status === 'approved' && !requireRevocable)) {
        throw new Refusal('request_not_withdrawable');
    }
    if (request.status === 'approved') {
        requireRevocable(request, today);
    }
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
