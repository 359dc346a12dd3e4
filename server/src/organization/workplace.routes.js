import { Refusal } from '@rekan/rules/refusal';
import { idField, idParams, nameField, pageQuery } from '@rekan/rules/schemas/fields';
import { scheduleFields, workplaceSchema } from '@rekan/rules/schemas/organization';
import { parseInput } from '@rekan/rules/validation';
import { diffFields } from '../audit/diff.js';
import { loadPage } from '../database/pagination.js';
import { defineRoute, requireFound } from '../http/route.js';
import { SCHEDULE_FIELDS } from './schedule.js';

const NAME_ORDER = { direction: 'asc', keys: { 'workplaces.name': nameField, 'workplaces.id': idField } };

const selectWorkplaces = ({ db, orgId }) =>
    db('workplaces')
        .where({ orgId })
        .select('id', ...SCHEDULE_FIELDS)
        .select(db.raw('(select count(*) from members where workplace_id = workplaces.id) as member_count'));

const loadWorkplace = async (context, id) =>
    requireFound(await selectWorkplaces(context).where({ id }).first());

export const workplaceRoutes = [
    defineRoute('GET /admin/workplaces', {
        summary: 'List the workplaces',
        access: 'hr_admin',
        input: { query: pageQuery },
        handle: context => loadPage(selectWorkplaces(context), context.query, NAME_ORDER),
    }),

    defineRoute('POST /admin/workplaces', {
        summary: 'Add a workplace',
        access: 'hr_admin',
        input: { body: workplaceSchema },
        idempotent: true,
        handle: async context => {
            const { db, now, orgId, outbox, body } = context;
            const [{ id }] = await db('workplaces').insert({ ...body, orgId, createdAt: now }, ['id']);
            outbox.addAuditEntry('workplace.created', { refId: id, after: body });
            return loadWorkplace(context, id);
        },
    }),

    defineRoute('PATCH /admin/workplaces/:id', {
        summary: 'Change a workplace',
        access: 'hr_admin',
        input: { params: idParams, body: scheduleFields.partial() },
        orgLock: 'exclusive',
        handle: async context => {
            const { db, outbox, language, params, body } = context;
            const workplace = await loadWorkplace(context, params.id);
            parseInput(workplaceSchema, { ...workplace, ...body }, language);
            const diff = diffFields(workplace, body);
            if (diff) {
                await db('workplaces').where({ id: workplace.id }).update(diff.after);
                outbox.addAuditEntry('workplace.updated', { refId: workplace.id, ...diff });
            }
            return { ...workplace, ...body };
        },
    }),

    defineRoute('DELETE /admin/workplaces/:id', {
        summary: 'Delete a workplace that has no members',
        access: 'hr_admin',
        input: { params: idParams },
        orgLock: 'exclusive',
        handle: async context => {
            const { id, name, memberCount } = await loadWorkplace(context, context.params.id);
            if (memberCount > 0) {
                throw new Refusal('workplace_has_members');
            }
            await context.db('workplaces').where({ id }).delete();
            context.outbox.addAuditEntry('workplace.deleted', { refId: id, before: { name } });
        },
    }),
];
