import { JOB_FIELDS, jobChangePayloadSchema } from '@rekan/rules/schemas/payloads';
import { APPROVING_ROLES } from '@rekan/rules/schemas/people';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePersonName } from '../../../hooks/usePersonName';
import { toTextOptions } from '../../../utils/text';
import { FormDate } from '../../form/FormDate';
import { FormInput } from '../../form/FormInput';
import { FormPerson } from '../../form/FormPerson';
import { FormSelect } from '../../form/FormSelect';

// The server adds names to `details` on submit, so a draft has only ids.
const PersonName = ({ id }) => usePersonName(id);

const JobChangeFields = () => {
    const { t } = useTranslation();
    const { setValue } = useFormContext();
    const ValueField = useWatch({ name: 'field' }) === 'manager' ? FormPerson : FormInput;
    return (
        <>
            <FormPerson name="targetMemberId" label={t('people.employee')} />
            <FormSelect
                name="field"
                label={t('requests.jobChange.field')}
                options={toTextOptions(JOB_FIELDS, t, 'people')}
                onPick={() => setValue('newValue', '')}
            />
            <ValueField name="newValue" label={t('requests.jobChange.newValue')} />
            <FormDate name="effectiveDate" label={t('requests.jobChange.effectiveDate')} />
        </>
    );
};

export const jobChangeType = {
    icon: 'account-switch-outline',
    schema: jobChangePayloadSchema,
    filerRoles: APPROVING_ROLES,
    Fields: JobChangeFields,
    createValues: ({ today }) => ({
        targetMemberId: null,
        field: 'position',
        newValue: '',
        effectiveDate: today,
    }),
    summarize: ({ payload, details }, { t }) => [details.targetName, t(`people.${payload.field}`)],
    listFacts: ({ payload, details, insights }, { t, formatDate }) => [
        [t('people.employee'), details.targetName ?? <PersonName id={payload.targetMemberId} />],
        [t('requests.jobChange.field'), t(`people.${payload.field}`)],
        [
            t('requests.jobChange.oldValue'),
            insights.oldValue !== undefined && (insights.oldValue || t('common.none')),
        ],
        [
            t('requests.jobChange.newValue'),
            payload.field === 'manager'
                ? (details.newManagerName ?? <PersonName id={payload.newValue} />)
                : payload.newValue,
        ],
        [t('requests.jobChange.effectiveDate'), formatDate(payload.effectiveDate)],
        [
            t('requests.jobChange.outcome'),
            insights.changeStatus && t(`requests.jobChange.statuses.${insights.changeStatus}`),
        ],
    ],
};
