import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Callout } from './Callout';

/** `text` says what being offline means on this screen. */
export const OfflineBanner = ({ text }) => {
    const { t } = useTranslation();
    return useIsOnline() ? null : (
        <Callout tone="warning" icon="cloud-off-outline" title={t('common.offline')} text={text} />
    );
};
