import { payslipRevisionSchema } from '@rekan/rules/schemas/finance';
import { PayslipLineFields, RunningNet } from '../../components/finance/PayslipLineFields';
import { FormInput } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { Headline } from '../../components/Headline';
import { useFormat } from '../../hooks/useFormat';
import { useServerForm } from '../../hooks/useServerForm';
import { revisePayslip } from '../../services/payslip.service';

export const PayslipRevisionScreen = ({ route, navigation }) => {
    const { t, formatMonth } = useFormat();
    const { id, memberName, period, lines, currency } = route.params.payslip;
    const form = useServerForm({
        schema: payslipRevisionSchema,
        defaultValues: { lines, reason: '', confirmNegativeNet: false },
        submit: values => revisePayslip(id, values),
        successText: t('payslips.revised'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage
            form={form}
            submitLabel={t('payslips.publishRevision')}
            summary={<RunningNet currency={currency} />}
        >
            <Headline title={memberName} detail={formatMonth(period)} />
            <FormInput name="reason" label={t('common.reason')} hint={t('payslips.revisionHint')} />
            <PayslipLineFields currency={currency} />
        </FormPage>
    );
};
