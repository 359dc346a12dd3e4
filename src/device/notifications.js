import notifee, {
    AlarmType,
    AndroidImportance,
    AuthorizationStatus,
    TriggerType,
} from '@notifee/react-native';
import i18next from 'i18next';
import { PALETTES } from '../theme/palettes';
import { createTaskQueue } from '../utils/taskQueue';
import { watchNotificationPresses } from './notificationPresses';

const CHANNEL_NAME_KEYS = { activity: 'screens.NotificationList', reminders: 'account.reminders' };

// Creating an existing channel only renames it, which keeps its name in the app's language.
const createChannel = id =>
    notifee.createChannel({
        id,
        name: i18next.t(CHANNEL_NAME_KEYS[id]),
        importance: AndroidImportance.HIGH,
        sound: 'default',
    });

const buildNotification = ({ id, text, data }, channelId) => ({
    id,
    body: text,
    // notifee rejects booleans and nulls in `data`.
    data: { json: JSON.stringify(data) },
    android: {
        channelId,
        smallIcon: 'ic_notification',
        color: PALETTES.light.accent,
        pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
});

const requestPermission = async () =>
    (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const showNotification = async notification => {
    await createChannel('activity');
    await notifee.displayNotification(buildNotification(notification, 'activity'));
};

const replaceReminders = async reminders => {
    await notifee.cancelTriggerNotifications();
    await createChannel('reminders');
    for (const reminder of reminders) {
        const timestamp = reminder.at.getTime();
        // notifee throws for a timestamp in the past.
        if (timestamp > Date.now()) {
            await notifee.createTriggerNotification(buildNotification(reminder, 'reminders'), {
                type: TriggerType.TIMESTAMP,
                timestamp,
                // An inexact alarm fires in Doze mode too, and needs no SCHEDULE_EXACT_ALARM permission.
                alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
            });
        }
    }
};

export const createNotifications = () => {
    const addPressListener = watchNotificationPresses();
    // A replacement takes many calls, which must not interleave with the next replacement or a sign-out.
    const enqueueChange = createTaskQueue();
    return {
        requestPermission,
        show: showNotification,
        replaceScheduled: reminders => enqueueChange(() => replaceReminders(reminders)),
        cancelAll: () => enqueueChange(() => notifee.cancelAllNotifications()),
        addPressListener: listener => addPressListener(({ data }) => listener(JSON.parse(data.json))),
    };
};
