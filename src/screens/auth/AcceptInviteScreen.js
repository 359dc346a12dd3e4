import { acceptInviteSchema } from '@rekan/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormCode, FormPassword } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { useServerForm } from '../../hooks/useServerForm';
import { acceptInvite } from '../../services/account.service';

export const AcceptInviteScreen = () => {
    const { t } = useTranslation();
    const form = useServerForm({
        schema: acceptInviteSchema,
        defaultValues: { code: '', password: '' },
        submit: acceptInvite,
    });
    return (
        <FormPage form={form} submitLabel={t('account.join')} guardsChanges={false}>
            <AppText tone="muted">{t('account.inviteIntro')}</AppText>
            <FormCode label={t('account.inviteCode')} />
            <FormPassword isNew onSubmitEditing={form.submit} />
        </FormPage>
    );
};
