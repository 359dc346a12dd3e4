import { describeNotification } from '@rekan/rules/notifications';
import { idParams, pageQuery } from '@rekan/rules/schemas/fields';
import { loadPage, orderBySeq } from '../database/pagination.js';
import { defineRoute, requireFound } from '../http/route.js';

const FIELDS = ['id', 'memberId', 'kind', 'params', 'refType', 'refId', 'read', 'createdAt'];

const selectOwnNotifications = ({ db, caller }) => db('notifications').where({ memberId: caller.member.id });

const presentNotification = (notification, { language }) => ({
    ...notification,
    text: describeNotification(notification, language),
});

export const notificationRoutes = [
    defineRoute('GET /notifications', {
        summary: "List the caller's notifications, newest first",
        access: 'member',
        input: { query: pageQuery },
        handle: context => {
            const notifications = selectOwnNotifications(context).select('seq', ...FIELDS);
            const ordering = orderBySeq('notifications');
            return loadPage(notifications, context.query, ordering, row => presentNotification(row, context));
        },
    }),

    defineRoute('GET /notifications/:id', {
        summary: 'Read a notification',
        access: 'member',
        input: { params: idParams },
        handle: async context => {
            const notification = await selectOwnNotifications(context).where(context.params).first(FIELDS);
            return presentNotification(requireFound(notification), context);
        },
    }),

    defineRoute('POST /notifications/:id/read', {
        summary: 'Mark a notification read',
        access: 'member',
        input: { params: idParams },
        handle: async context => {
            requireFound(await selectOwnNotifications(context).where(context.params).update({ read: true }));
        },
    }),

    defineRoute('POST /notifications/read', {
        summary: "Mark all of the caller's notifications read",
        access: 'member',
        input: {},
        handle: async context => {
            await selectOwnNotifications(context).where({ read: false }).update({ read: true });
        },
    }),
];
