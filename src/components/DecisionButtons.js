import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';

/** The two buttons of a decision, which needs a connection. */
export const DecisionButtons = ({ acceptLabel, declineLabel, isAccepting, onAccept, onDecline }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return (
        <>
            {!isOnline && (
                <AppText variant="detail" tone="muted" align="center">
                    {t('approvals.needsConnection')}
                </AppText>
            )}
            <ButtonRow>
                <ActionButton
                    kind="secondary"
                    tone="danger"
                    label={declineLabel}
                    disabled={!isOnline || isAccepting}
                    onPress={onDecline}
                />
                <ActionButton
                    label={acceptLabel}
                    disabled={!isOnline}
                    loading={isAccepting}
                    onPress={onAccept}
                />
            </ButtonRow>
        </>
    );
};
