import notifee, { EventType } from '@notifee/react-native';

/**
 * Subscribes to presses, which notifee requires before the app mounts, and returns `addPressListener`. A
 * listener gets the pressed notification; a press that arrives while there is no listener goes to the next one.
 */
export const watchNotificationPresses = () => {
    const listeners = new Set();
    // The press that starts the app is reported both as an event and as the initial notification.
    const pressedIds = new Set();
    let pendingNotification = null;

    const deliverPendingPress = () => {
        if (pendingNotification && listeners.size > 0) {
            listeners.forEach(listener => listener(pendingNotification));
            pendingNotification = null;
        }
    };
    const handlePress = notification => {
        if (!pressedIds.has(notification.id)) {
            pressedIds.add(notification.id);
            pendingNotification = notification;
            deliverPendingPress();
        }
    };
    const handleEvent = async ({ type, detail }) => {
        if (type === EventType.PRESS) {
            handlePress(detail.notification);
        }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);

    return listener => {
        listeners.add(listener);
        // Delivery is asynchronous, so the navigator that mounts with the listener is ready by then.
        notifee.getInitialNotification().then(initialPress => {
            if (initialPress) {
                handlePress(initialPress.notification);
            }
            deliverPendingPress();
        });
        return () => {
            listeners.delete(listener);
        };
    };
};
