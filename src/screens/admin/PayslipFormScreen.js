import { useNavigation } from '@react-navigation/native';
import { addMonthsToMonth, getMonth } from '@rekan/rules/dates';
import { payslipSchema } from '@rekan/rules/schemas/finance';
import { EMPTY_LINE, PayslipLineFields, RunningNet } from '../../components/finance/PayslipLineFields';
import { FormMonth } from '../../components/form/FormMonth';
import { FormPage } from '../../components/form/FormPage';
import { Headline } from '../../components/Headline';
import { QueryView } from '../../components/QueryState';
import { useFormat } from '../../hooks/useFormat';
import { useHome, useToday } from '../../hooks/useHome';
import { useInitialData } from '../../hooks/useServerData';
import { useServerForm } from '../../hooks/useServerForm';
import { queryOpenAdvances } from '../../services/finance.service';
import { publishPayslip, queryOrgPayslips } from '../../services/payslip.service';

const NewPayslipForm = ({ member, lastPayslip, openAdvances }) => {
    const { t, formatMonth } = useFormat();
    const navigation = useNavigation();
    const { currency } = useHome().org;
    const currentMonth = getMonth(useToday());

    const recurringLines =
        lastPayslip?.currency === currency ? lastPayslip.lines.filter(line => !line.advanceId) : [];
    const instalmentLines = openAdvances
        .filter(advance => advance.currency === currency)
        .map(advance => ({
            label: t('payslips.advanceInstalment'),
            kind: 'deduction',
            amount: advance.dueInstalment,
            advanceId: advance.id,
        }));
    const startsFromLast = recurringLines.length > 0;

    const form = useServerForm({
        schema: payslipSchema,
        defaultValues: {
            memberId: member.id,
            period: lastPayslip ? addMonthsToMonth(lastPayslip.period, 1) : currentMonth,
            lines: [
                ...(startsFromLast ? recurringLines : [{ ...EMPTY_LINE, label: t('payslips.baseSalary') }]),
                ...instalmentLines,
            ],
            confirmNegativeNet: false,
        },
        submit: publishPayslip,
        successText: t('payslips.published'),
        onSuccess: ({ id }) => navigation.replace('PayslipDetail', { id }),
    });

    return (
        <FormPage
            form={form}
            submitLabel={t('payslips.publish')}
            summary={<RunningNet currency={currency} />}
        >
            <Headline
                title={member.name}
                detail={
                    startsFromLast && t('payslips.startedFrom', { period: formatMonth(lastPayslip.period) })
                }
            />
            <FormMonth name="period" label={t('payslips.period')} />
            <PayslipLineFields currency={currency} />
        </FormPage>
    );
};

export const PayslipFormScreen = ({ route }) => {
    const { member } = route.params;
    const payslipQuery = useInitialData(queryOrgPayslips({ memberId: member.id, limit: 1 }));
    const advanceQuery = useInitialData(queryOpenAdvances(member.id));
    return (
        <QueryView query={payslipQuery}>
            {payslips => (
                <QueryView query={advanceQuery}>
                    {advances => (
                        <NewPayslipForm
                            member={member}
                            lastPayslip={payslips.items[0]}
                            openAdvances={advances.items}
                        />
                    )}
                </QueryView>
            )}
        </QueryView>
    );
};
