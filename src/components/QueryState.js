import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { describeError } from '../utils/errors';
import { ActionButton } from './ActionButton';
import { Callout } from './Callout';
import { StateMessage } from './StateMessage';

export const Spinner = () => {
    const { t } = useTranslation();
    return (
        <ActivityIndicator
            color={useColors().accent}
            accessibilityLabel={t('common.loading')}
            style={styles.spinner}
        />
    );
};

/** Shown in place of a query's data: a spinner, or its failure with Retry. */
export const QueryPlaceholder = ({ query }) => {
    const { t } = useTranslation();
    if (!query.isError || query.isFetching) {
        return <Spinner />;
    }
    if (query.error.isRefusal) {
        return <StateMessage icon="eye-off-outline" title={describeError(query.error)} />;
    }
    return (
        <StateMessage
            icon="cloud-alert-outline"
            title={t('common.loadFailed')}
            text={describeError(query.error)}
        >
            <ActionButton kind="secondary" label={t('common.retry')} onPress={query.refetch} />
        </StateMessage>
    );
};

/** Shown above data that is still on screen after its refresh failed. */
export const RefreshFailure = ({ query }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const action = { icon: 'refresh', label: t('common.retry'), onPress: query.refetch };
    return query.isError && query.data !== undefined && isOnline ? (
        <Callout tone="warning" text={t('common.refreshFailed')} action={action} />
    ) : null;
};

/** Calls `children` with the query's data once there is some that the caller may still see. */
export const QueryView = ({ query, children }) =>
    query.data === undefined || query.error?.isRefusal ? (
        <QueryPlaceholder query={query} />
    ) : (
        children(query.data)
    );

const styles = StyleSheet.create({
    spinner: { padding: SPACING.xxl },
});
