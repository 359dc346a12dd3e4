import { workplaceSchema } from '@rekan/rules/schemas/organization';
import { useTranslation } from 'react-i18next';
import { ConfirmItem } from '../../components/ConfirmItem';
import { FormInput } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { OfficeFields } from '../../components/organization/OfficeFields';
import { WorkHoursFields, WorkWeekFields } from '../../components/organization/ScheduleFields';
import { Panel } from '../../components/Panel';
import { useHome } from '../../hooks/useHome';
import { useServerForm } from '../../hooks/useServerForm';
import { deleteWorkplace, saveWorkplace } from '../../services/organization.service';

export const WorkplaceFormScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const { org } = useHome();
    const { workplace } = route.params;
    const form = useServerForm({
        schema: workplaceSchema,
        defaultValues: workplace ?? { ...org, name: '', officeLat: null, officeLng: null, radiusM: null },
        submit: values => saveWorkplace(workplace?.id, values),
        successText: t('common.saved'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form}>
            <FormInput name="name" label={t('common.name')} autoCapitalize="words" />
            <WorkHoursFields />
            <WorkWeekFields />
            <OfficeFields />
            <Panel>
                {workplace && (
                    <ConfirmItem
                        icon="trash-can-outline"
                        label={t('common.delete')}
                        question={t('org.deleteWorkplaceQuestion', { name: workplace.name })}
                        onConfirm={() => form.complete(() => deleteWorkplace(workplace.id))}
                    />
                )}
            </Panel>
        </FormPage>
    );
};
