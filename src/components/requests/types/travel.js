import { travelPayloadSchema } from '@rekan/rules/schemas/payloads';
import { useTranslation } from 'react-i18next';
import { FormDateRange } from '../../form/FormDate';
import { FormInput } from '../../form/FormInput';
import { FormAmount } from '../../form/FormNumber';
import { AwayPanel } from '../../people/AwayPanel';

const TravelFields = () => {
    const { t } = useTranslation();
    return (
        <>
            <FormInput name="destination" label={t('requests.travel.destination')} />
            <FormDateRange />
            <FormInput multiline name="purpose" label={t('requests.purpose')} />
            <FormAmount name="estimatedCost" label={t('requests.travel.estimatedCost')} />
        </>
    );
};

const TravelInsights = ({ insights }) => (
    <AwayPanel title={useTranslation().t('approvals.othersAway')} people={insights.othersAway} />
);

export const travelType = {
    icon: 'bag-suitcase-outline',
    schema: travelPayloadSchema,
    thresholdUnit: 'amount',
    Fields: TravelFields,
    Insights: TravelInsights,
    createValues: ({ today }) => ({
        destination: '',
        startDate: today,
        endDate: today,
        purpose: '',
        estimatedCost: null,
    }),
    summarize: ({ payload }, format) => [payload.destination, format.formatDateRange(payload)],
    listFacts: ({ payload, details }, { t, formatDateRange, formatMoney }) => [
        [t('requests.travel.destination'), payload.destination],
        [t('common.dates'), formatDateRange(payload)],
        [t('requests.travel.estimatedCost'), formatMoney(payload.estimatedCost, details.currency)],
        [t('requests.purpose'), payload.purpose],
    ],
};
