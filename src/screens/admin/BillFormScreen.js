import { billSchema } from '@rekan/rules/schemas/finance';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { FormInput } from '../../components/form/FormInput';
import { FormAmount } from '../../components/form/FormNumber';
import { FormPage } from '../../components/form/FormPage';
import { FormPerson } from '../../components/form/FormPerson';
import { useHome } from '../../hooks/useHome';
import { useServerForm } from '../../hooks/useServerForm';
import { addBill } from '../../services/bill.service';

export const BillFormScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const form = useServerForm({
        schema: billSchema,
        defaultValues: {
            vendor: '',
            amount: null,
            currency: useHome().org.currency,
            description: '',
            approverId: null,
        },
        submit: addBill,
        successText: t('bills.sent'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form} submitLabel={t('bills.send')}>
            <FormInput name="vendor" label={t('bills.vendor')} autoCapitalize="words" />
            <FieldRow>
                <FormAmount name="amount" label={t('finance.amount')} currency={null} />
                <FormInput
                    name="currency"
                    label={t('org.currency')}
                    autoCapitalize="characters"
                    maxLength={3}
                />
            </FieldRow>
            <FormInput optional multiline name="description" label={t('common.description')} />
            <FormPerson name="approverId" label={t('bills.approver')} filters={{ canApprove: true }} />
        </FormPage>
    );
};
