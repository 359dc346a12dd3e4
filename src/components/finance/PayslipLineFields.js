import { sumPayslipLines } from '@rekan/rules/finance';
import { MAX_PAYSLIP_LINES } from '@rekan/rules/schemas/finance';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { FieldRow } from '../form/FieldRow';
import { FormInput } from '../form/FormInput';
import { FormItemList } from '../form/FormItemList';
import { FormAmount } from '../form/FormNumber';
import { FormSelect, toTextOptions } from '../form/FormSelect';
import { FormToggle } from '../form/FormToggle';

export const EMPTY_LINE = { label: '', kind: 'earning', amount: null };

const useNet = () => useWatch({ name: 'lines', compute: lines => sumPayslipLines(lines).net });

export const RunningNet = ({ currency }) => {
    const { t, formatMoney } = useFormat();
    const net = useNet();
    return (
        <View accessible style={styles.net}>
            <AppText tone="muted">{t('payslips.net')}</AppText>
            <AppText variant="figure" tone={net < 0 ? 'danger' : 'text'}>
                {formatMoney(net, currency)}
            </AppText>
        </View>
    );
};

const NegativeNetConfirmation = () => {
    const { t } = useFormat();
    return useNet() < 0 ? (
        <FormToggle name="confirmNegativeNet" label={t('payslips.confirmNegativeNet')} />
    ) : null;
};

export const PayslipLineFields = ({ currency }) => {
    const { t } = useFormat();
    const kindOptions = toTextOptions(['earning', 'deduction'], t, 'payslips.lineKinds');
    const getTitle = (number, line) =>
        line.advanceId ? t('payslips.advanceInstalment') : t('payslips.lineNumber', { number });
    return (
        <>
            <FormItemList
                name="lines"
                newItem={EMPTY_LINE}
                maxCount={MAX_PAYSLIP_LINES}
                addLabel={t('payslips.addLine')}
                getTitle={getTitle}
            >
                {(path, line) => (
                    <>
                        <FormInput name={`${path}.label`} label={t('common.description')} />
                        <FieldRow>
                            {!line.advanceId && (
                                <FormSelect
                                    name={`${path}.kind`}
                                    label={t('common.type')}
                                    options={kindOptions}
                                />
                            )}
                            <FormAmount
                                name={`${path}.amount`}
                                label={t('finance.amount')}
                                currency={currency}
                            />
                        </FieldRow>
                    </>
                )}
            </FormItemList>
            <NegativeNetConfirmation />
        </>
    );
};

const styles = StyleSheet.create({
    net: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
