import { orgSchema } from '@rekan/rules/schemas/organization';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { OfficeFields } from '../../components/organization/OfficeFields';
import { WorkHoursFields, WorkWeekFields } from '../../components/organization/ScheduleFields';
import { useHome } from '../../hooks/useHome';
import { useServerForm } from '../../hooks/useServerForm';
import { updateOrg } from '../../services/organization.service';

export const OrgSettingsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const form = useServerForm({
        schema: orgSchema,
        defaultValues: useHome().org,
        submit: updateOrg,
        successText: t('common.saved'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form}>
            <FormInput name="name" label={t('org.name')} autoCapitalize="words" />
            <WorkHoursFields />
            <WorkWeekFields />
            <FormInput
                name="currency"
                label={t('org.currency')}
                hint={t('org.currencyHint')}
                autoCapitalize="characters"
                maxLength={3}
            />
            <OfficeFields />
        </FormPage>
    );
};
