import { Refusal } from '@rekan/rules/refusal';
import { announcementSchema } from '@rekan/rules/schemas/announcements';
import { idParams, pageQuery } from '@rekan/rules/schemas/fields';
import { loadPage, orderBySeq } from '../database/pagination.js';
import { selectMemberName } from '../database/sql.js';
import { defineRoute, requireFound } from '../http/route.js';
import { broadcastNotification, recallNotifications } from '../notifications/broadcast.js';
import { getAnnouncementBindings, IS_VISIBLE_SQL } from './announcements.js';

const selectAnnouncements = context =>
    context
        .db('announcements')
        .whereRaw(IS_VISIBLE_SQL, getAnnouncementBindings(context))
        .select('id', 'title', 'body', 'department', 'createdAt')
        .select(context.db.raw(`${selectMemberName('announcements.author_id')} as author_name`));

const loadAnnouncement = async (context, id) =>
    requireFound(await selectAnnouncements(context).where({ id }).first());

export const announcementRoutes = [
    defineRoute('GET /announcements', {
        summary: 'List the announcements for the caller, newest first',
        access: 'member',
        input: { query: pageQuery },
        handle: context =>
            loadPage(selectAnnouncements(context).select('seq'), context.query, orderBySeq('announcements')),
    }),

    defineRoute('GET /announcements/:id', {
        summary: 'Read an announcement',
        access: 'member',
        input: { params: idParams },
        handle: context => loadAnnouncement(context, context.params.id),
    }),

    defineRoute('POST /admin/announcements', {
        summary: 'Post an announcement to everyone or to one department',
        access: 'hr_admin',
        input: { body: announcementSchema },
        idempotent: true,
        handle: async context => {
            const { db, now, orgId, actorId, outbox, body } = context;
            const { title, department } = body;
            const audience = department ? { department } : {};
            if (
                !(await db('members')
                    .where({ ...audience, orgId, active: true })
                    .first('id'))
            ) {
                throw new Refusal('unknown_department', { field: 'department' });
            }
            const [{ id }] = await db('announcements').insert(
                { ...body, orgId, authorId: actorId, createdAt: now },
                ['id'],
            );
            outbox.addAuditEntry('announcement.created', { refId: id, after: { title, ...audience } });
            await broadcastNotification(context, audience, {
                kind: 'announcement_posted',
                refId: id,
                params: { title },
            });
            return loadAnnouncement(context, id);
        },
    }),

    defineRoute('DELETE /admin/announcements/:id', {
        summary: 'Delete an announcement and its notifications',
        access: 'hr_admin',
        input: { params: idParams },
        handle: async context => {
            const { id, title } = await loadAnnouncement(context, context.params.id);
            await context.db('announcements').where({ id }).delete();
            await recallNotifications(context, 'announcement', id);
            context.outbox.addAuditEntry('announcement.deleted', { refId: id, before: { title } });
        },
    }),
];
