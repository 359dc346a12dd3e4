import { FINANCIAL_KINDS, financialEntrySchema } from '@rekan/rules/schemas/finance';
import { useFormContext, useWatch } from 'react-hook-form';
import { RepaymentMonthsField } from '../../components/finance/RepaymentMonthsField';
import { FormDate } from '../../components/form/FormDate';
import { FormInput } from '../../components/form/FormInput';
import { FormAmount } from '../../components/form/FormNumber';
import { FormPage } from '../../components/form/FormPage';
import { FormPerson } from '../../components/form/FormPerson';
import { FormSelect } from '../../components/form/FormSelect';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { useServerForm } from '../../hooks/useServerForm';
import { addFinancialEntry, queryOpenAdvances } from '../../services/finance.service';
import { toTextOptions } from '../../utils/text';

const EntryFields = () => {
    const { t, formatDate, formatMoney } = useFormat();
    const { setValue } = useFormContext();
    const [memberId, kind, advanceId] = useWatch({ name: ['memberId', 'kind', 'advanceId'] });
    const advances =
        useServerData(memberId && kind === 'deduction' && queryOpenAdvances(memberId)).data?.items ?? [];
    const advanceOptions = advances.map(({ id, date, balance, currency }) => ({
        value: id,
        label: t('finance.advanceOption', {
            date: formatDate(date),
            balance: formatMoney(balance, currency),
        }),
    }));

    const resetKindFields = () => {
        setValue('advanceId', null);
        setValue('repaymentMonths', 1);
    };
    return (
        <>
            <FormPerson
                name="memberId"
                label={t('people.employee')}
                onPick={() => setValue('advanceId', null)}
            />
            <FormSelect
                name="kind"
                label={t('common.type')}
                options={toTextOptions(FINANCIAL_KINDS, t, 'finance.kinds')}
                onPick={resetKindFields}
            />
            {advances.length > 0 && (
                <FormSelect
                    name="advanceId"
                    label={t('finance.repaysAdvance')}
                    emptyLabel={t('common.none')}
                    options={advanceOptions}
                />
            )}
            <FormAmount
                name="amount"
                label={t('finance.amount')}
                currency={advances.find(({ id }) => id === advanceId)?.currency}
            />
            {kind === 'advance' && <RepaymentMonthsField />}
            <FormDate name="date" label={t('common.date')} />
            <FormInput optional name="description" label={t('common.description')} />
        </>
    );
};

export const FinancialEntryFormScreen = ({ route, navigation }) => {
    const { t } = useFormat();
    const form = useServerForm({
        schema: financialEntrySchema,
        defaultValues: {
            memberId: route.params.member?.id ?? null,
            kind: 'advance',
            amount: null,
            date: useToday(),
            description: '',
            advanceId: null,
            repaymentMonths: 1,
        },
        submit: addFinancialEntry,
        successText: t('common.saved'),
        onSuccess: ({ id }) => navigation.replace('FinancialRecordDetail', { id }),
    });
    return (
        <FormPage form={form}>
            <EntryFields />
        </FormPage>
    );
};
