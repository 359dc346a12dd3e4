import { remoteWorkPayloadSchema } from '@rekan/rules/schemas/payloads';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../Callout';
import { FormDateRange } from '../../form/FormDate';
import { FormInput } from '../../form/FormInput';

const RemoteWorkFields = () => {
    const { t } = useTranslation();
    return (
        <>
            <FormDateRange />
            <FormInput multiline name="reason" label={t('common.reason')} />
            <Callout text={t('requests.remoteWork.hint')} />
        </>
    );
};

export const remoteWorkType = {
    icon: 'laptop',
    schema: remoteWorkPayloadSchema,
    thresholdUnit: 'days',
    Fields: RemoteWorkFields,
    createValues: ({ today }) => ({ startDate: today, endDate: today, reason: '' }),
    summarize: ({ payload, details }, format) => [
        format.formatDateRange(payload),
        format.formatDays(details.days),
    ],
    listFacts: ({ payload }, { t, formatDateRange }) => [
        [t('common.dates'), formatDateRange(payload)],
        [t('common.reason'), payload.reason],
    ],
};
