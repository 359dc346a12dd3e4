import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from './ActionButton';
import { StateMessage } from './StateMessage';

/** Replaces the screens after one of them has thrown, which would otherwise close a release build. */
export const RenderFailure = ({ resetErrorBoundary }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.screen}>
            <StateMessage icon="alert-circle-outline" title={t('common.errors.unexpected')}>
                <ActionButton label={t('common.retry')} onPress={resetErrorBoundary} />
            </StateMessage>
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center' },
});
