import { useTranslation } from 'react-i18next';
import { LanguageItem } from '../../components/account/LanguageItem';
import { ConfirmItem } from '../../components/ConfirmItem';
import { LinkItem } from '../../components/LinkItem';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { ToggleItem } from '../../components/ToggleItem';
import { useAction } from '../../hooks/useAction';
import { useHome } from '../../hooks/useHome';
import { signOut, updatePreferences } from '../../services/account.service';
import { setClockRemindersEnabled } from '../../services/banner.service';
import { clockStorage } from '../../services/clock.service';
import { usePreferenceStore } from '../../store/preferenceStore';

export const SettingsScreen = () => {
    const { t } = useTranslation();
    const { member } = useHome();
    const clockRemindersEnabled = usePreferenceStore(state => state.clockRemindersEnabled);
    const hasWaitingTaps = clockStorage.useValue()?.taps.length > 0;
    const preferenceUpdate = useAction(updatePreferences);
    const reminderUpdate = useAction(setClockRemindersEnabled);

    return (
        <Page>
            <Panel>
                <LanguageItem />
            </Panel>
            <Panel title={t('screens.NotificationList')} note={t('account.togglesNote')}>
                <ToggleItem
                    title={t('account.banners')}
                    detail={t('account.bannersHint')}
                    value={member.bannersEnabled}
                    onChange={bannersEnabled => preferenceUpdate.run({ bannersEnabled })}
                />
                <ToggleItem
                    title={t('account.mails')}
                    detail={t('account.mailsHint')}
                    value={member.emailEnabled}
                    onChange={emailEnabled => preferenceUpdate.run({ emailEnabled })}
                />
                <ToggleItem
                    title={t('account.reminders')}
                    detail={t('account.remindersHint')}
                    value={clockRemindersEnabled}
                    onChange={reminderUpdate.run}
                />
            </Panel>
            <Panel title={t('account.title')}>
                <LinkItem icon="account-outline" screen="MyProfile" />
                <LinkItem icon="lock-outline" screen="ChangePassword" />
                <LinkItem icon="cellphone" screen="DeviceList" />
                <ConfirmItem
                    icon="logout"
                    label={t('account.signOut')}
                    question={t('account.signOutQuestion')}
                    text={t(hasWaitingTaps ? 'account.signOutWithTapsText' : 'account.signOutText')}
                    onConfirm={signOut}
                />
            </Panel>
        </Page>
    );
};
