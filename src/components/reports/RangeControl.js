import { getCutOffRange, shiftRange } from '@rekan/rules/reportRanges';
import { reportRangeSchema } from '@rekan/rules/schemas/reports';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useHome';
import { ChipButton, ChipRow } from '../ChipButton';
import { FieldRow } from '../form/FieldRow';
import { FormDate } from '../form/FormDate';
import { FormDialog } from '../form/FormDialog';
import { IconAction } from '../IconAction';

const USUAL_START_DAYS = [1, 21, 26];

const CutOffChips = () => {
    const { t } = useFormat();
    const { reset } = useFormContext();
    const [from, to] = useWatch({ name: ['from', 'to'] });
    // Each preset ends in the current month, which is the one whose payroll it feeds.
    const monthStart = getCutOffRange(useToday(), 1).from;
    return (
        <ChipRow>
            {USUAL_START_DAYS.map(startDay => {
                const range = getCutOffRange(monthStart, startDay);
                return (
                    <ChipButton
                        key={startDay}
                        label={t(`reports.cutOffs.${startDay}`)}
                        selected={range.from === from && range.to === to}
                        onPress={() => reset(range)}
                    />
                );
            })}
        </ChipRow>
    );
};

/** Shows `range` ({from, to}), steps to the adjacent ranges, and opens a dialog for any other. */
export const RangeControl = ({ range, onChange }) => {
    const { t, formatDateRange } = useFormat();
    const dialog = useDialog();
    const label = formatDateRange({ startDate: range.from, endDate: range.to });
    // Two years do not fit on a narrow phone.
    const shortLabel = label.replace(/ \d{4} –/, ' –');
    return (
        <View style={styles.control}>
            <IconAction
                icon="chevron-left"
                label={t('common.previous')}
                onPress={() => onChange(shiftRange(range, -1))}
            />
            <View style={styles.range}>
                <ChipButton
                    label={shortLabel}
                    aria-label={`${t('common.dates')}: ${label}`}
                    icon="chevron-down"
                    onPress={dialog.open}
                />
            </View>
            <IconAction
                icon="chevron-right"
                label={t('common.next')}
                onPress={() => onChange(shiftRange(range, 1))}
            />
            <FormDialog
                key={label}
                dialog={dialog}
                title={t('common.dates')}
                submitLabel={t('reports.show')}
                schema={reportRangeSchema}
                defaultValues={range}
                submit={values => values}
                onSuccess={onChange}
            >
                <CutOffChips />
                <FieldRow>
                    <FormDate name="from" label={t('common.startDate')} />
                    <FormDate name="to" label={t('common.endDate')} />
                </FieldRow>
            </FormDialog>
        </View>
    );
};

const styles = StyleSheet.create({
    control: { flexDirection: 'row', alignItems: 'center' },
    range: { flex: 1, alignItems: 'center' },
});
