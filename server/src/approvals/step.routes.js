import { Refusal } from '@rekan/rules/refusal';
import { bulkApprovalSchema, reassignmentSchema } from '@rekan/rules/schemas/approvals';
import { idParams, pageQuery } from '@rekan/rules/schemas/fields';
import { decisionSchema } from '@rekan/rules/schemas/requests';
import { loadPreparedPage } from '../database/pagination.js';
import { buildColumnList, prepareQuery, selectMemberName } from '../database/sql.js';
import { defineRoute } from '../http/route.js';
import { reloadRequest } from '../requests/visibility.js';
import { decideStep } from './decisions.js';
import { getInboxBindings, INBOX_STEPS_SQL } from './eligibility.js';
import { reassignStep } from './rerouting.js';

const INBOX_FIELDS = ['id', 'seq', 'requestId', 'index', 'approverId', 'decision', 'waitingSince', 'overdue'];

const selectInbox = prepareQuery(`
    select ${buildColumnList('step', INBOX_FIELDS)},
        ${buildColumnList('requests', ['memberId', 'type', 'payload', 'details', 'submittedAt'])},
        ${selectMemberName('requests.member_id')} as member_name
    from (
        select id from (${INBOX_STEPS_SQL}) inbox where seq < :beforeSeq order by seq desc limit :rowCount
    ) page
    join approval_steps step on step.id = page.id
    join requests on requests.id = step.request_id
    order by step.seq desc`);

const approveInOwnTransaction = async (context, stepId) => {
    try {
        const requestId = await context.runTransaction(transactionContext =>
            decideStep(transactionContext, stepId, { decision: 'approved' }),
        );
        return { stepId, approved: true, requestId };
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        return { stepId, approved: false, error: error.toBody(context.language) };
    }
};

export const stepRoutes = [
    defineRoute('GET /steps', {
        summary: 'List the steps that wait for the caller, newest first',
        access: 'member',
        input: { query: pageQuery },
        handle: context => loadPreparedPage(context, selectInbox, getInboxBindings(context)),
    }),

    defineRoute('POST /steps/:id/decision', {
        summary: 'Approve or reject a step',
        access: 'member',
        input: { params: idParams, body: decisionSchema },
        idempotent: true,
        handle: async context =>
            reloadRequest(context, await decideStep(context, context.params.id, context.body)),
    }),

    defineRoute('POST /steps/approve', {
        summary: 'Approve several steps, with a result for each',
        access: 'member',
        input: { body: bulkApprovalSchema },
        transaction: false,
        handle: async context => {
            const results = [];
            for (const stepId of new Set(context.body.stepIds)) {
                results.push(await approveInOwnTransaction(context, stepId));
            }
            return { results };
        },
    }),

    defineRoute('POST /admin/steps/:id/reassign', {
        summary: 'Give an undecided step to another approver',
        access: 'hr_admin',
        input: { params: idParams, body: reassignmentSchema },
        idempotent: true,
        handle: async context =>
            reloadRequest(context, await reassignStep(context, context.params.id, context.body)),
    }),
];
