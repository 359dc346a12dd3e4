import { Refusal } from '@rekan/rules/refusal';
import { chainSchema, REQUEST_TYPES, requestTypeField } from '@rekan/rules/schemas/requests';
import { isEqual, union, without } from 'es-toolkit';
import * as z from 'zod';
import { defineRoute } from '../http/route.js';
import { requireMember } from '../people/members.js';
import { REQUEST_TYPE_MODULES } from '../requests/types/index.js';
import { DEFAULT_CHAIN_STEPS } from './routing.js';

const typeParams = z.object({ type: requestTypeField });

const listNamedMembers = ({ db, orgId }, steps) =>
    db('members')
        .where({ orgId })
        .whereIn(
            'id',
            steps.filter(step => step.kind === 'member').map(step => step.value),
        )
        .select('id', 'name', 'active');

const listChains = async context => {
    const { db, orgId } = context;
    const storedChains = await db('approvalChains').where({ orgId });
    const { disabledRequestTypes } = await db('organizations').where({ id: orgId }).first();
    const members = await listNamedMembers(
        context,
        storedChains.flatMap(chain => chain.steps),
    );
    const addMemberName = step => ({
        ...step,
        memberName: members.find(({ id }) => id === step.value)?.name,
    });
    return REQUEST_TYPES.map(type => ({
        orgId,
        type,
        enabled: !disabledRequestTypes.includes(type),
        steps: (storedChains.find(chain => chain.type === type)?.steps ?? DEFAULT_CHAIN_STEPS).map(
            addMemberName,
        ),
    }));
};

const loadChain = async context =>
    (await listChains(context)).find(({ type }) => type === context.params.type);

const validateChainSteps = async (context, type, steps) => {
    const members = await listNamedMembers(context, steps);
    steps.forEach(({ kind, value, above }, index) => {
        if (kind === 'member') {
            requireMember(
                members.find(member => member.id === value && member.active),
                `steps.${index}.value`,
            );
        }
        if (above !== undefined && !REQUEST_TYPE_MODULES[type].getQuantity) {
            throw new Refusal('threshold_not_supported', { field: `steps.${index}.above` });
        }
    });
};

export const chainRoutes = [
    defineRoute('GET /admin/chains', {
        summary: 'List the approval chain of each request type',
        access: 'hr_admin',
        input: {},
        handle: async context => ({ items: await listChains(context), nextCursor: null }),
    }),

    defineRoute('PUT /admin/chains/:type', {
        summary: "Set a request type's approval chain; submitted requests keep their steps",
        access: 'hr_admin',
        input: { params: typeParams, body: chainSchema },
        orgLock: 'exclusive',
        handle: async context => {
            const {
                db,
                orgId,
                outbox,
                params: { type },
                body: { steps },
            } = context;
            await validateChainSteps(context, type, steps);
            const previousChain = await loadChain(context);
            await db('approvalChains')
                .insert({ orgId, type, steps: JSON.stringify(steps) })
                .onConflict(['orgId', 'type'])
                .merge();
            const chain = await loadChain(context);
            if (!isEqual(chain.steps, previousChain.steps)) {
                outbox.addAuditEntry('approval_chain.updated', {
                    refId: orgId,
                    before: { steps: previousChain.steps },
                    after: { type, steps: chain.steps },
                });
            }
            return chain;
        },
    }),

    defineRoute('PUT /admin/request-types/:type', {
        summary: 'Turn a request type on or off',
        access: 'hr_admin',
        input: { params: typeParams, body: z.object({ enabled: z.boolean() }) },
        orgLock: 'exclusive',
        handle: async context => {
            const {
                db,
                orgId,
                caller,
                outbox,
                params: { type },
                body: { enabled },
            } = context;
            const previousTypes = caller.org.disabledRequestTypes;
            if (previousTypes.includes(type) === enabled) {
                const disabledRequestTypes = enabled
                    ? without(previousTypes, type)
                    : union(previousTypes, [type]);
                await db('organizations').where({ id: orgId }).update({ disabledRequestTypes });
                outbox.addAuditEntry('approval_chain.updated', { refId: orgId, after: { type, enabled } });
            }
            return loadChain(context);
        },
    }),
];
