import { toDateString } from '@rekan/rules/dates';
import { dateField } from '@rekan/rules/schemas/fields';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { getDevice } from '../../services/device.service';
import { FieldRow } from './FieldRow';
import { PickerControl } from './PickerControl';

const DateTimeControl = ({ name, mode, initialValue, formatValue, onPick, ...controlProps }) => {
    const { field, fieldState } = useController({ name });
    const dialog = useDialog();
    const { DateTimePicker } = getDevice();

    const handleConfirm = value => {
        dialog.close();
        field.onChange(value);
        onPick?.(value);
    };
    return (
        <>
            <PickerControl
                text={field.value ? formatValue(field.value) : null}
                error={fieldState.error}
                onPress={dialog.open}
                onClear={() => field.onChange(null)}
                {...controlProps}
            />
            {dialog.isOpen && (
                <DateTimePicker
                    mode={mode}
                    title={controlProps.label}
                    value={field.value ?? initialValue}
                    onConfirm={handleConfirm}
                    onCancel={dialog.close}
                />
            )}
        </>
    );
};

/** `pattern` is the date-fns pattern in which the date is shown. */
export const FormDate = ({ pattern, ...props }) => {
    const { formatDate } = useFormat();
    // A draft saved through the API may hold any text.
    const formatValue = value => (dateField.safeParse(value).success ? formatDate(value, pattern) : value);
    return (
        <DateTimeControl
            mode="date"
            icon="calendar-blank-outline"
            initialValue={toDateString(new Date())}
            formatValue={formatValue}
            {...props}
        />
    );
};

export const FormTime = props => (
    <DateTimeControl mode="time" icon="clock-outline" initialValue="08:00" formatValue={String} {...props} />
);

/** The fields startDate and endDate. The end follows the start until it lies after it. */
export const FormDateRange = () => {
    const { t } = useFormat();
    const { setValue } = useFormContext();
    const [startDate, endDate] = useWatch({ name: ['startDate', 'endDate'] });

    const moveEndDate = newStartDate => {
        const followsStart = !endDate || endDate === startDate || endDate < newStartDate;
        setValue('endDate', followsStart ? newStartDate : endDate, {
            shouldDirty: true,
            shouldValidate: true,
        });
    };
    return (
        <FieldRow>
            <FormDate name="startDate" label={t('common.startDate')} onPick={moveEndDate} />
            <FormDate name="endDate" label={t('common.endDate')} />
        </FieldRow>
    );
};
