import { addMonthsToMonth } from '@rekan/rules/dates';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

const PeriodStepper = ({ label, onStep }) => {
    const { t } = useFormat();
    return (
        <View style={styles.stepper}>
            <IconAction icon="chevron-left" label={t('common.previous')} onPress={() => onStep(-1)} />
            <AppText variant="title" align="center" aria-live="polite" style={styles.label}>
                {label}
            </AppText>
            <IconAction icon="chevron-right" label={t('common.next')} onPress={() => onStep(1)} />
        </View>
    );
};

export const MonthStepper = ({ month, onChange }) => (
    <PeriodStepper
        label={useFormat().formatMonth(month)}
        onStep={step => onChange(addMonthsToMonth(month, step))}
    />
);

export const YearStepper = ({ year, onChange }) => (
    <PeriodStepper label={String(year)} onStep={step => onChange(year + step)} />
);

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    label: { flex: 1 },
});
