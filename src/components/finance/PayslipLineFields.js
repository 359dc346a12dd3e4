import { sumPayslipLines } from '@rekan/rules/finance';
import { MAX_PAYSLIP_LINES } from '@rekan/rules/schemas/finance';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { FieldError } from '../form/FieldFrame';
import { FieldRow } from '../form/FieldRow';
import { FormInput } from '../form/FormInput';
import { FormAmount } from '../form/FormNumber';
import { FormToggle } from '../form/FormToggle';
import { IconAction } from '../IconAction';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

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

const LineFields = ({ index, currency, onRemove }) => {
    const { t } = useFormat();
    return (
        <View style={styles.line}>
            <View style={styles.fields}>
                <FieldRow>
                    <FormInput name={`lines.${index}.label`} label={t('common.description')} />
                    <FormAmount
                        name={`lines.${index}.amount`}
                        label={t('finance.amount')}
                        currency={currency}
                    />
                </FieldRow>
            </View>
            <IconAction icon="close" tone="muted" label={t('payslips.removeLine')} onPress={onRemove} />
        </View>
    );
};

export const PayslipLineFields = ({ currency }) => {
    const { t } = useFormat();
    const { fields: lines, append, remove } = useFieldArray({ name: 'lines' });
    const error = useFormState({ name: 'lines' }).errors.lines;
    return (
        <>
            {['earning', 'deduction'].map(kind => (
                <Panel key={kind} title={t(`payslips.${kind}s`)}>
                    {lines.map(
                        (line, index) =>
                            line.kind === kind && (
                                <LineFields
                                    key={line.id}
                                    index={index}
                                    currency={currency}
                                    onRemove={() => remove(index)}
                                />
                            ),
                    )}
                    {lines.length < MAX_PAYSLIP_LINES && (
                        <PanelItem
                            icon="plus"
                            tone="accent"
                            title={t(`payslips.addLine.${kind}`)}
                            onPress={() => append({ ...EMPTY_LINE, kind })}
                        />
                    )}
                </Panel>
            ))}
            <FieldError error={error?.root ?? error} />
            <NegativeNetConfirmation />
        </>
    );
};

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        paddingLeft: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    fields: { flex: 1 },
    net: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
