import { planInstalments } from '@rekan/rules/finance';
import { advancePayloadSchema } from '@rekan/rules/schemas/payloads';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../../hooks/useFormat';
import { useHome } from '../../../hooks/useHome';
import { FactPanel } from '../../FactPanel';
import { RepaymentMonthsField } from '../../finance/RepaymentMonthsField';
import { FormInput } from '../../form/FormInput';
import { FormAmount } from '../../form/FormNumber';

const termsSchema = advancePayloadSchema.pick({ amount: true, repaymentMonths: true });

const getInstalmentFact = ({ amount, repaymentMonths }, currency, { t, formatMoney }) => [
    t('finance.monthlyInstalment'),
    formatMoney(planInstalments(amount, repaymentMonths)[0], currency),
];

const InstalmentPreview = () => {
    const format = useFormat();
    const { currency } = useHome().org;
    const [amount, repaymentMonths] = useWatch({ name: ['amount', 'repaymentMonths'] });
    const { data: terms } = termsSchema.safeParse({ amount, repaymentMonths });
    return terms ? <FactPanel facts={[getInstalmentFact(terms, currency, format)]} /> : null;
};

const AdvanceFields = () => {
    const { t } = useFormat();
    return (
        <>
            <FormAmount name="amount" label={t('finance.amount')} />
            <RepaymentMonthsField />
            <InstalmentPreview />
            <FormInput multiline name="purpose" label={t('requests.purpose')} />
        </>
    );
};

const AdvanceInsights = ({ insights: { owed } }) => {
    const { t, formatMoney } = useFormat();
    const amounts = owed?.map(({ balance, currency }) => formatMoney(balance, currency));
    return amounts ? (
        <FactPanel facts={[[t('finance.stillOwed'), amounts.join(', ') || t('finance.nothingOwed')]]} />
    ) : null;
};

export const advanceType = {
    icon: 'hand-coin-outline',
    schema: advancePayloadSchema,
    thresholdUnit: 'amount',
    Fields: AdvanceFields,
    Insights: AdvanceInsights,
    createValues: () => ({ amount: null, repaymentMonths: 1, purpose: '' }),
    summarize: ({ payload, details }, { t, formatMoney }) => [
        formatMoney(payload.amount, details.currency),
        t('common.monthCount', { count: payload.repaymentMonths }),
    ],
    listFacts: ({ payload, details }, format) => [
        [format.t('finance.amount'), format.formatMoney(payload.amount, details.currency)],
        [format.t('finance.repaidOver'), format.t('common.monthCount', { count: payload.repaymentMonths })],
        getInstalmentFact(payload, details.currency, format),
        [format.t('requests.purpose'), payload.purpose],
    ],
};
