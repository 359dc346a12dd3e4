import { Refusal } from '@rekan/rules/refusal';
import { idField, idParams } from '@rekan/rules/schemas/fields';
import { requestQuery, saveRequestSchema } from '@rekan/rules/schemas/requests';
import { pick } from 'es-toolkit';
import * as z from 'zod';
import { selectOverdueSteps } from '../approvals/reminders.js';
import { loadPage, loadPreparedPage, orderBySeq } from '../database/pagination.js';
import { buildColumnList, prepareQuery, selectMemberName } from '../database/sql.js';
import { defineRoute } from '../http/route.js';
import { findMember, lockCaller } from '../people/members.js';
import { REQUEST_FIELDS } from './requestStore.js';
import { fileRequest } from './submission.js';
import { REQUEST_TYPE_MODULES } from './types/index.js';
import { loadVisibleRequest, presentRequest, reloadRequest } from './visibility.js';
import { findWithdrawalProblem, withdrawRequest } from './withdrawal.js';

const selectOwnRequests = prepareQuery(`
    select seq, ${buildColumnList('requests', REQUEST_FIELDS)} from requests
    where member_id = :memberId and type = coalesce(:type, type) and status = coalesce(:status, status)
        and seq < :beforeSeq
    order by seq desc limit :rowCount`);

const lockOwnRequest = async context => {
    await lockCaller(context);
    const request = await loadVisibleRequest(context, context.params.id);
    if (request.memberId !== context.actorId) {
        throw new Refusal('forbidden');
    }
    return request;
};

const loadInsights = async (context, request) => {
    const typeModule = REQUEST_TYPE_MODULES[request.type];
    if (!request.submittedAt || !typeModule.loadInsights) {
        return {};
    }
    return typeModule.loadInsights(context, request, await findMember(context, request.memberId));
};

export const requestRoutes = [
    defineRoute('GET /requests', {
        summary: "List the caller's requests, newest first",
        access: 'member',
        input: { query: requestQuery },
        handle: context => {
            const { type = null, status = null } = context.query;
            return loadPreparedPage(context, selectOwnRequests, {
                memberId: context.caller.member.id,
                type,
                status,
            });
        },
    }),

    defineRoute('POST /requests', {
        summary: 'Submit a request, or save it as a draft',
        access: 'member',
        input: { body: saveRequestSchema },
        handle: async context => reloadRequest(context, await fileRequest(context, context.body)),
    }),

    defineRoute('GET /requests/:id', {
        summary: 'Read a request with its steps, attachments and what is needed to judge it',
        access: 'member',
        input: { params: idParams },
        handle: async context => {
            const request = await loadVisibleRequest(context, context.params.id);
            return { ...presentRequest(context, request), insights: await loadInsights(context, request) };
        },
    }),

    defineRoute('POST /requests/:id/submit', {
        summary: 'Submit a draft',
        access: 'member',
        input: { params: idParams },
        handle: async context => {
            const { id, type, payload, status } = await lockOwnRequest(context);
            if (status !== 'draft' && status !== 'pending') {
                throw new Refusal(status === 'withdrawn' ? 'request_withdrawn' : 'request_decided');
            }
            return reloadRequest(context, await fileRequest(context, { id, type, payload }));
        },
    }),

    defineRoute('POST /requests/:id/withdraw', {
        summary: 'Withdraw a draft, a pending request, or approved leave that has not started',
        access: 'member',
        input: { params: idParams },
        idempotent: true,
        handle: async context => {
            const request = await lockOwnRequest(context);
            const refusalCode = findWithdrawalProblem(request, context.caller.today);
            if (refusalCode) {
                throw new Refusal(refusalCode);
            }
            await withdrawRequest(context, request);
            return reloadRequest(context, request.id);
        },
    }),

    defineRoute('GET /admin/requests', {
        summary: "List the organization's submitted requests, newest first",
        access: 'hr_admin',
        input: {
            query: requestQuery.extend({ memberId: idField.optional(), overdue: z.stringbool().optional() }),
        },
        handle: context => {
            const { db, orgId, query } = context;
            const overdueSteps = selectOverdueSteps(context).whereRaw('request_id = requests.id');
            const requests = db('requests')
                .where({ orgId, ...pick(query, ['type', 'status', 'memberId']) })
                .whereNotNull('submittedAt')
                .select('seq', ...REQUEST_FIELDS)
                .select(db.raw(`${selectMemberName('requests.member_id')} as member_name`))
                .select(db.raw('exists ? as overdue', [overdueSteps]));
            if (query.overdue) {
                requests.where({ status: 'pending' }).whereExists(overdueSteps);
            }
            return loadPage(requests, query, orderBySeq('requests'));
        },
    }),
];
