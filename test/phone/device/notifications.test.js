import { existsSync } from 'node:fs';
import notifee, { AlarmType, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { createNotifications } from '../../../src/device/notifications';
import { initializeLanguage } from '../../../src/services/language.service';

const MESSAGE = {
    id: 'message-1',
    text: 'Approved',
    data: { refId: null, read: false, params: { year: 2027 } },
};

const buildReminder = (id, delayMs) => ({
    id,
    at: new Date(Date.now() + delayMs),
    text: 'Clock in',
    data: {},
});
const flushPromises = () => new Promise(resolve => setImmediate(resolve));
const getCallOrder = mockFunction => mockFunction.mock.invocationCallOrder.at(-1);

let notifications;

/** Shows MESSAGE, and returns the notification that notifee received. */
const showMessage = async () => {
    await notifications.show(MESSAGE);
    return notifee.displayNotification.mock.lastCall[0];
};

beforeAll(initializeLanguage);

beforeEach(() => {
    jest.clearAllMocks();
    notifee.getInitialNotification.mockResolvedValue(null);
    notifications = createNotifications();
});

test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
])('requestPermission maps %s to %p', async (status, expectedResult) => {
    notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });
    expect(await notifications.requestPermission()).toBe(expectedResult);
});

describe('show', () => {
    test('displays the text in a named channel', async () => {
        const { body, android } = await showMessage();
        expect(body).toBe('Approved');
        expect(notifee.createChannel).toHaveBeenCalledWith(
            expect.objectContaining({ id: android.channelId, name: 'Notifications' }),
        );
    });

    test('passes only strings as data', async () => {
        expect(Object.values((await showMessage()).data)).toEqual([expect.any(String)]);
    });

    test('uses a small icon that the Android project has', async () => {
        const { smallIcon } = (await showMessage()).android;
        expect(existsSync(`android/app/src/main/res/drawable/${smallIcon}.xml`)).toBe(true);
    });
});

describe('replaceScheduled', () => {
    test('schedules an inexact alarm', async () => {
        const reminder = buildReminder('in', 60_000);
        await notifications.replaceScheduled([reminder]);
        expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
            expect.objectContaining({ id: 'in' }),
            {
                type: TriggerType.TIMESTAMP,
                timestamp: reminder.at.getTime(),
                alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
            },
        );
    });

    test('uses a channel of its own', async () => {
        await notifications.replaceScheduled([buildReminder('in', 60_000)]);
        expect(notifee.createChannel).toHaveBeenCalledWith(
            expect.objectContaining({ name: 'Clock reminders' }),
        );
    });

    test('cancels the previous reminders first', async () => {
        await notifications.replaceScheduled([buildReminder('in', 60_000)]);
        expect(getCallOrder(notifee.cancelTriggerNotifications)).toBeLessThan(
            getCallOrder(notifee.createTriggerNotification),
        );
    });

    test('skips a reminder whose time has passed', async () => {
        await notifications.replaceScheduled([buildReminder('in', -1), buildReminder('out', 60_000)]);
        expect(notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual(['out']);
    });

    test('finishes before a later cancelAll runs', async () => {
        await Promise.all([
            notifications.replaceScheduled([buildReminder('in', 60_000)]),
            notifications.cancelAll(),
        ]);
        expect(getCallOrder(notifee.createTriggerNotification)).toBeLessThan(
            getCallOrder(notifee.cancelAllNotifications),
        );
    });
});

describe('addPressListener', () => {
    const listener = jest.fn();

    const emitEvent = async (subscribeMethod, type) => {
        const [handleEvent] = notifee[subscribeMethod].mock.lastCall;
        await handleEvent({ type, detail: { notification: await showMessage() } });
    };

    const addListener = async () => {
        const removeListener = notifications.addPressListener(listener);
        await flushPromises();
        return removeListener;
    };

    test.each(['onForegroundEvent', 'onBackgroundEvent'])(
        'passes the data of a press from %s',
        async method => {
            await addListener();
            await emitEvent(method, EventType.PRESS);
            expect(listener.mock.calls).toEqual([[MESSAGE.data]]);
        },
    );

    test('delivers a press that arrived before the listener', async () => {
        await emitEvent('onBackgroundEvent', EventType.PRESS);
        await addListener();
        expect(listener.mock.calls).toEqual([[MESSAGE.data]]);
    });

    test('delivers the press that started the app', async () => {
        notifee.getInitialNotification.mockResolvedValue({ notification: await showMessage() });
        await addListener();
        expect(listener.mock.calls).toEqual([[MESSAGE.data]]);
    });

    test('delivers a press once when it is also the initial notification', async () => {
        notifee.getInitialNotification.mockResolvedValue({ notification: await showMessage() });
        await addListener();
        await emitEvent('onForegroundEvent', EventType.PRESS);
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('ignores a dismissal', async () => {
        await addListener();
        await emitEvent('onForegroundEvent', EventType.DISMISSED);
        expect(listener).not.toHaveBeenCalled();
    });

    test('does not call a removed listener', async () => {
        const removeListener = await addListener();
        removeListener();
        await emitEvent('onForegroundEvent', EventType.PRESS);
        expect(listener).not.toHaveBeenCalled();
    });
});
