import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Logo } from '../../components/Logo';
import { QueryPlaceholder } from '../../components/QueryState';
import { signOut } from '../../services/account.service';

/** Shown to a signed-in member until Home's `query` has data, from the cache or the server. */
export const FirstLoadScreen = ({ query }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.screen}>
            <Logo />
            <QueryPlaceholder query={query} />
            {query.isError && <ActionButton kind="link" label={t('account.signOut')} onPress={signOut} />}
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
