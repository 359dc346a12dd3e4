import { defineQuery, runQuery, sendPost } from './http.service';
import { addServerEventListener } from './sync.service';

export const queryNotifications = () => defineQuery('/notifications');
export const markNotificationRead = id => sendPost(`/notifications/${id}/read`);
export const markAllNotificationsRead = () => sendPost('/notifications/read');

/** Calls `listener` with each Notification that the event stream announces. Returns its remover. */
export const addStreamNotificationListener = listener =>
    addServerEventListener(({ refType, refId }) => {
        if (refType === 'notification') {
            // One that cannot be fetched gets no banner; it is still in the list.
            runQuery(defineQuery(`/notifications/${refId}`)).then(listener, () => {});
        }
    });
