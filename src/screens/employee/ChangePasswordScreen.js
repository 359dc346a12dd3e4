import { changePasswordSchema } from '@rekan/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { FormPassword } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { useServerForm } from '../../hooks/useServerForm';
import { changePassword } from '../../services/account.service';

export const ChangePasswordScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const form = useServerForm({
        schema: changePasswordSchema,
        defaultValues: { currentPassword: '', password: '' },
        submit: changePassword,
        successText: t('account.passwordChanged'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form}>
            <FormPassword name="currentPassword" label={t('account.currentPassword')} />
            <FormPassword isNew />
            <Callout text={t('account.changePasswordNote')} />
        </FormPage>
    );
};
