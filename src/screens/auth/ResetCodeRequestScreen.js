import { forgotPasswordSchema } from '@rekan/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { FormEmail } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { useServerData } from '../../hooks/useServerData';
import { useServerForm } from '../../hooks/useServerForm';
import { queryServerInfo, requestResetCode } from '../../services/account.service';

export const ResetCodeRequestScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { data: server } = useServerData(queryServerInfo());
    const openCodeEntry = () => navigation.replace('PasswordReset', form.methods.getValues());
    const form = useServerForm({
        schema: forgotPasswordSchema,
        defaultValues: { email: '' },
        submit: requestResetCode,
        onSuccess: openCodeEntry,
    });
    return (
        <FormPage form={form} submitLabel={t('account.sendCode')} guardsChanges={false}>
            <AppText tone="muted">{t('account.resetIntro')}</AppText>
            {server?.sendsMail === false && <Callout tone="warning" text={t('account.resetWithoutMail')} />}
            <FormEmail autoComplete="username" onSubmitEditing={form.submit} />
            <ActionButton kind="link" label={t('account.haveCode')} onPress={openCodeEntry} />
        </FormPage>
    );
};
