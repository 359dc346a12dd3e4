import { Share, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { getServerUrl } from '../../services/http.service';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { BottomDialog } from '../BottomDialog';
import { ButtonRow } from '../ButtonRow';
import { Callout } from '../Callout';

/** Shows a new `invite`'s code, which the server does not keep. */
export const InviteCodeDialog = ({ invite: { code, expiresAt, mailed, member }, onClose }) => {
    const { t, formatInstant } = useFormat();
    const { org } = useHome();
    const sharing = useAction(() =>
        Share.share({ message: t('people.inviteMessage', { org: org.name, server: getServerUrl(), code }) }),
    );
    const footer = (
        <ButtonRow>
            <ActionButton kind="secondary" label={t('common.share')} onPress={sharing.run} />
            <ActionButton label={t('common.done')} onPress={onClose} />
        </ButtonRow>
    );
    return (
        <BottomDialog title={t('people.inviteFor', { name: member.name })} footer={footer} onClose={onClose}>
            <AppText selectable variant="display" align="center" style={styles.code}>
                {code}
            </AppText>
            <AppText tone="muted" align="center">
                {t('people.inviteShownOnce', { time: formatInstant(expiresAt) })}
            </AppText>
            <Callout
                tone={mailed ? 'success' : 'warning'}
                text={
                    mailed ? t('people.inviteMailed', { email: member.email }) : t('people.inviteNotMailed')
                }
            />
        </BottomDialog>
    );
};

const styles = StyleSheet.create({
    code: { letterSpacing: 4 },
});
