import { newOrgSchema } from '@rekan/rules/schemas/organization';
import { useTranslation } from 'react-i18next';
import { FormEmail, FormInput, FormPassword } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { OfficeFields } from '../../components/organization/OfficeFields';
import { WorkHoursFields } from '../../components/organization/ScheduleFields';
import { Panel } from '../../components/Panel';
import { PanelBody } from '../../components/PanelBody';
import { useServerForm } from '../../hooks/useServerForm';
import { createOrg } from '../../services/account.service';

const DEFAULT_VALUES = {
    name: '',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    workStart: '08:00',
    workEnd: '17:00',
    officeLat: null,
    officeLng: null,
    radiusM: null,
    admin: { name: '', email: '', password: '' },
};

export const CreateOrgScreen = () => {
    const { t } = useTranslation();
    const form = useServerForm({ schema: newOrgSchema, defaultValues: DEFAULT_VALUES, submit: createOrg });
    return (
        <FormPage form={form} submitLabel={t('screens.CreateOrg')}>
            <FormInput name="name" label={t('org.name')} autoCapitalize="words" />
            <WorkHoursFields />
            <OfficeFields />
            <Panel title={t('org.adminAccount')}>
                <PanelBody>
                    <FormInput
                        name="admin.name"
                        label={t('org.adminName')}
                        autoCapitalize="words"
                        autoComplete="name"
                    />
                    <FormEmail name="admin.email" autoComplete="email" />
                    <FormPassword isNew name="admin.password" />
                </PanelBody>
            </Panel>
        </FormPage>
    );
};
