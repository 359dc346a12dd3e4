import { describeNotification } from '@rekan/rules/notifications';
import { sendMail } from '../mail/sendMail.js';

export const sendNotificationMail = async (services, { notificationId }) => {
    const row = await services
        .db('notifications')
        .join('members', 'members.id', 'notifications.memberId')
        .where({ 'notifications.id': notificationId, active: true, emailEnabled: true })
        .first('kind', 'params', 'name', 'email', 'language');
    if (row) {
        const { kind, params, ...recipient } = row;
        const text = describeNotification({ kind, params }, recipient.language);
        await sendMail(services, { recipient, template: 'notification', params: { text } });
    }
};
