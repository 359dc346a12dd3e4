import { Refusal } from '@rekan/rules/refusal';
import { bulkApprovalSchema, reassignmentSchema } from '@rekan/rules/schemas/approvals';
import { idParams, pageQuery } from '@rekan/rules/schemas/fields';
import { decisionSchema } from '@rekan/rules/schemas/requests';
import { buildPage, decodeCursor, orderBySeq } from '../database/pagination.js';
import { buildColumnList, prepareQuery, selectMemberName } from '../database/sql.js';
import { defineRoute } from '../http/route.js';
import { reloadRequest } from '../requests/visibility.js';
import { decideStep } from './decisions.js';
import { getInboxBindings, INBOX_STEP_IDS_SQL } from './eligibility.js';
import { reassignStep } from './rerouting.js';

const NEWEST_FIRST = orderBySeq('approvalSteps');

const INBOX_FIELDS = ['id', 'seq', 'requestId', 'index', 'approverId', 'decision', 'waitingSince', 'overdue'];

const selectInbox = prepareQuery(`
    select page.*, ${buildColumnList('requests', ['memberId', 'type', 'payload', 'details', 'submittedAt'])},
        ${selectMemberName('requests.member_id')} as member_name
    from (
        select ${buildColumnList('approval_steps', INBOX_FIELDS)} from approval_steps
        where id in (${INBOX_STEP_IDS_SQL}) and seq < :beforeSeq order by seq desc limit :rowCount
    ) page
    join requests on requests.id = page.request_id
    order by page.seq desc`);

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
        handle: async ({ db, caller, query }) => {
            const [beforeSeq] = query.cursor
                ? decodeCursor(query.cursor, NEWEST_FIRST)
                : [Number.MAX_SAFE_INTEGER];
            const rows = await selectInbox(db, {
                ...getInboxBindings(caller),
                beforeSeq,
                rowCount: query.limit + 1,
            });
            return buildPage(rows, query, NEWEST_FIRST);
        },
    }),

    defineRoute('POST /steps/:id/decision', {
        summary: 'Approve or reject a step',
        access: 'member',
        input: { params: idParams, body: decisionSchema },
        orgLock: 'shared',
        idempotent: true,
        handle: async context =>
            reloadRequest(context, await decideStep(context, context.params.id, context.body)),
    }),

    defineRoute('POST /steps/approve', {
        summary: 'Approve several steps, with a result for each',
        access: 'member',
        input: { body: bulkApprovalSchema },
        orgLock: 'shared',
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
        orgLock: 'shared',
        idempotent: true,
        handle: async context =>
            reloadRequest(context, await reassignStep(context, context.params.id, context.body)),
    }),
];
