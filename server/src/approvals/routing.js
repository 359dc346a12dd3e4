import { randomUUID } from 'node:crypto';
import { routeChainStep, routeFallbackStep, selectApplicableSteps } from '@rekan/rules/routing';
import { prepareQuery } from '../database/sql.js';
import { REQUEST_TYPE_MODULES } from '../requests/types/index.js';

export const DEFAULT_CHAIN_STEPS = [{ kind: 'manager' }];

// Three holders always include one who is neither the requester nor the target.
const selectHolderIds = role =>
    `array(select id from members where org_id = :orgId and role = '${role}' and active limit 3)`;

const selectRoutingData = prepareQuery(`
    with chain as (select steps from approval_chains where org_id = :orgId and type = :type)
    select (select steps from chain) as chain_steps,
        json_build_object('approver', ${selectHolderIds('approver')}, 'hr_admin', ${selectHolderIds('hr_admin')})
            as holder_ids_by_role,
        array(
            select cast(id as text) from members
            where active and id = any(cast(:namedIds as uuid[]) || array(
                select cast(step ->> 'value' as uuid) from chain, jsonb_array_elements(steps) as step
                where step ->> 'kind' = 'member'))
        ) as active_ids`);

/** Returns the request type's `chainSteps` and the `parties` that @rekan/rules/routing needs. */
export const loadRoutingData = async ({ db, orgId }, { type, payload }, requester, approverIds = []) => {
    const { id: requesterId, managerId } = requester;
    const [{ chainSteps, ...people }] = await selectRoutingData(db, {
        orgId,
        type,
        namedIds: [managerId, ...approverIds],
    });
    const targetId = REQUEST_TYPE_MODULES[type].getTargetId?.(payload) ?? null;
    return {
        chainSteps: chainSteps ?? DEFAULT_CHAIN_STEPS,
        parties: { ...people, requesterId, managerId, targetId },
    };
};

/** Returns the fields of a step that `route` has just assigned, which has not started to wait. */
export const toRoutedFields = route => ({
    ...route,
    decision: route.skipReason ? 'skipped' : 'pending',
    waitingSince: null,
    overdue: false,
});

const createStep = ({ orgId }, request, index, route) => ({
    id: randomUUID(),
    orgId,
    requestId: request.id,
    requesterId: request.memberId,
    index,
    ...toRoutedFields(route),
});

/** Returns `steps`, with one more if all of them are skipped and someone else can decide. */
export const appendFallbackStep = (context, request, steps, parties) => {
    const route = steps.every(step => step.decision === 'skipped') && routeFallbackStep(parties);
    return route ? [...steps, createStep(context, request, steps.length, route)] : steps;
};

export const buildSteps = async (context, request, requester) => {
    const { chainSteps, parties } = await loadRoutingData(context, request, requester);
    const quantity = REQUEST_TYPE_MODULES[request.type].getQuantity?.(request);
    const steps = selectApplicableSteps(chainSteps, quantity).map((chainStep, index) =>
        createStep(context, request, index, routeChainStep(chainStep, parties)),
    );
    return appendFallbackStep(context, request, steps, parties);
};
