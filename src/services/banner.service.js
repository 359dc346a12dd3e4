import { usePreferenceStore } from '../store/preferenceStore';
import { DeviceError } from '../utils/errors';
import { getDevice } from './device.service';
import { addStreamNotificationListener } from './notificationFeed.service';
import { showErrorToast, showToast } from './toast.service';

/**
 * Shows each new notification: as a system notification if the build has a push gateway and the user
 * permits them, else as a toast that calls `onOpen`. Returns the function that stops.
 */
export const startBanners = (session, onOpen) => {
    const { pushGateway, notifications } = getDevice();
    const showAsToast = notification =>
        showToast(notification.text, { tone: 'accent', onPress: () => onOpen(notification) });
    if (!pushGateway) {
        return addStreamNotificationListener(showAsToast);
    }

    const permission = notifications.requestPermission().catch(() => false);
    const removeListener = pushGateway.onMessage(async notification => {
        if (await permission) {
            await notifications
                .show({ id: notification.id, text: notification.text, data: notification })
                .catch(showErrorToast);
        } else {
            showAsToast(notification);
        }
    });
    pushGateway.register(session).catch(showErrorToast);

    return () => {
        removeListener();
        pushGateway.unregister().catch(showErrorToast);
    };
};

export const setClockRemindersEnabled = async isEnabled => {
    if (isEnabled && !(await getDevice().notifications.requestPermission())) {
        throw new DeviceError('notifications_denied');
    }
    usePreferenceStore.setState({ clockRemindersEnabled: isEnabled });
};
