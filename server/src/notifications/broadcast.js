import { iterateBatches, MEMBER_NAME_ORDER } from '../database/pagination.js';

/** Notifies every joined, active member who matches `memberFilter`, except the actor. */
export const broadcastNotification = async ({ db, orgId, actorId, outbox }, memberFilter, notification) => {
    const recipients = db('members')
        .where({ ...memberFilter, orgId, active: true })
        .whereNotNull('userId')
        .whereNot({ id: actorId })
        .select('id', 'sortName');
    for await (const members of iterateBatches(recipients, MEMBER_NAME_ORDER)) {
        outbox.notifyMembers(
            members.map(({ id }) => id),
            notification,
        );
        await outbox.flush();
    }
};

/** Deletes the notifications that name a document or an announcement, since they quote its title. */
export const recallNotifications = ({ db }, refType, refId) =>
    db('notifications').where({ refType, refId }).delete();
