import { deputySchema } from '@rekan/rules/schemas/approvals';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConfirmItem } from '../../components/ConfirmItem';
import { FormDateRange } from '../../components/form/FormDate';
import { FormPage } from '../../components/form/FormPage';
import { FormPerson } from '../../components/form/FormPerson';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryState';
import { useToday } from '../../hooks/useHome';
import { useInitialData } from '../../hooks/useServerData';
import { useServerForm } from '../../hooks/useServerForm';
import { queryDeputy, removeDeputy, saveDeputy } from '../../services/approval.service';

const DeputyForm = ({ deputy, onDone }) => {
    const { t } = useTranslation();
    const today = useToday();
    const form = useServerForm({
        schema: deputySchema,
        defaultValues: deputy ?? { memberId: null, startDate: today, endDate: today },
        submit: saveDeputy,
        successText: t('common.saved'),
        onSuccess: onDone,
    });
    return (
        <FormPage form={form}>
            <AppText tone="muted">{t('approvals.deputyIntro')}</AppText>
            <FormPerson name="memberId" label={t('approvals.deputy')} />
            <FormDateRange />
            <Panel>
                {deputy && (
                    <ConfirmItem
                        icon="account-remove-outline"
                        label={t('approvals.removeDeputy')}
                        question={t('approvals.removeDeputyQuestion', { name: deputy.name })}
                        onConfirm={() => form.complete(removeDeputy)}
                    />
                )}
            </Panel>
        </FormPage>
    );
};

export const DeputyScreen = ({ navigation }) => (
    <QueryView query={useInitialData(queryDeputy())}>
        {deputy => <DeputyForm deputy={deputy} onDone={navigation.goBack} />}
    </QueryView>
);
