import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockReminders } from '../hooks/useClockReminders';
import { useHome } from '../hooks/useHome';
import { useIsOnline } from '../hooks/useIsOnline';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { updatePreferences } from '../services/account.service';
import { startBanners } from '../services/banner.service';
import { getDevice } from '../services/device.service';
import { refreshServerData } from '../services/queryClient';
import { startSync } from '../services/sync.service';
import { useSession } from '../store/sessionStore';

/** Runs everything that lasts as long as a member is signed in. It draws nothing. */
export const SessionEffects = () => {
    const session = useSession();
    const { bannersEnabled, language: mailLanguage } = useHome().member;
    const { language } = useTranslation().i18n;
    const isOnline = useIsOnline();
    const openNotification = useOpenNotification();

    useEffect(() => startSync(session), [session]);
    useEffect(
        () => (bannersEnabled ? startBanners(session, openNotification) : undefined),
        [session, bannersEnabled, openNotification],
    );
    useEffect(() => getDevice().notifications.addPressListener(openNotification), [openNotification]);
    useClockReminders();

    useEffect(() => {
        if (isOnline && language !== mailLanguage) {
            // After a failure the next start or reconnection tries again.
            updatePreferences({ language }).then(refreshServerData, () => {});
        }
    }, [isOnline, language, mailLanguage]);

    return null;
};
