import { resetPasswordSchema } from '@rekan/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormCode, FormEmail, FormPassword } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { useServerForm } from '../../hooks/useServerForm';
import { resetPassword } from '../../services/account.service';

export const PasswordResetScreen = ({ route }) => {
    const { t } = useTranslation();
    const form = useServerForm({
        schema: resetPasswordSchema,
        defaultValues: { email: route.params.email, code: '', password: '' },
        submit: resetPassword,
    });
    return (
        <FormPage form={form} submitLabel={t('account.setPassword')} guardsChanges={false}>
            <AppText tone="muted">{t('account.codeSent')}</AppText>
            <FormEmail autoComplete="username" />
            <FormCode label={t('account.resetCode')} />
            <FormPassword isNew onSubmitEditing={form.submit} />
        </FormPage>
    );
};
