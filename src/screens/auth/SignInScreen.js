import { signInSchema } from '@rekan/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LanguageItem } from '../../components/account/LanguageItem';
import { ServerItem } from '../../components/account/ServerItem';
import { FormEmail, FormPassword } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { Headline } from '../../components/Headline';
import { LinkItem } from '../../components/LinkItem';
import { Logo } from '../../components/Logo';
import { Panel } from '../../components/Panel';
import { useServerData } from '../../hooks/useServerData';
import { useServerForm } from '../../hooks/useServerForm';
import { queryServerInfo, signIn } from '../../services/account.service';
import { SPACING } from '../../theme/metrics';

export const SignInScreen = () => {
    const { t } = useTranslation();
    const { data: server } = useServerData(queryServerInfo());
    const form = useServerForm({
        schema: signInSchema,
        defaultValues: { email: '', password: '' },
        submit: signIn,
    });

    return (
        <SafeAreaView edges={['top']} style={styles.screen}>
            <FormPage form={form} submitLabel={t('screens.SignIn')} guardsChanges={false}>
                <View style={styles.logo}>
                    <Logo />
                </View>
                <Headline title={t('account.welcome')} detail={t('account.tagline')} />
                <FormEmail
                    autoComplete="username"
                    enterKeyHint="next"
                    onSubmitEditing={() => form.methods.setFocus('password')}
                />
                <FormPassword enterKeyHint="go" onSubmitEditing={form.submit} />
                <Panel>
                    <LinkItem
                        icon="ticket-confirmation-outline"
                        title={t('account.haveInvite')}
                        screen="AcceptInvite"
                    />
                    <LinkItem
                        icon="lock-question"
                        title={t('account.forgotPassword')}
                        screen="ResetCodeRequest"
                    />
                    {server?.acceptsNewOrgs && (
                        <LinkItem icon="office-building-plus-outline" screen="CreateOrg" />
                    )}
                </Panel>
                <Panel>
                    <LanguageItem />
                    <ServerItem />
                </Panel>
            </FormPage>
        </SafeAreaView>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    logo: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, alignItems: 'flex-start' },
});
