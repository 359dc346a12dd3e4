import { Picker } from '@react-native-picker/picker';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useDialog } from '../../hooks/useDialog';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { ActionButton } from '../ActionButton';
import { BottomDialog } from '../BottomDialog';
import { ControlBox, FieldFrame } from './FieldFrame';
import { PickerControl } from './PickerControl';

// The picker's values are strings, so null travels as this one.
const NO_VALUE = '';

// On iOS the picker is a wheel, which opens in a sheet.
const WheelSelect = ({ text, children, ...frameProps }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    return (
        <>
            <PickerControl {...frameProps} icon="chevron-down" text={text} onPress={dialog.open} />
            {dialog.isOpen && (
                <BottomDialog
                    title={frameProps.label}
                    footer={<ActionButton label={t('common.done')} onPress={dialog.close} />}
                    onClose={dialog.close}
                >
                    {children}
                </BottomDialog>
            )}
        </>
    );
};

/** `options` are {value, label}. With `emptyLabel`, null is one of the choices. */
export const FormSelect = ({ name, label, hint, options, emptyLabel, onPick }) => {
    const { t } = useTranslation();
    const colors = useColors();
    const {
        field,
        fieldState: { error },
    } = useController({ name });
    const selectedOption = options.find(({ value }) => value === field.value);
    const emptyOption = { value: NO_VALUE, label: emptyLabel ?? t('common.choose') };
    const shownOptions = emptyLabel || !selectedOption ? [emptyOption, ...options] : options;

    const handleChange = value => {
        if (value !== (selectedOption ?? emptyOption).value) {
            field.onChange(value || null);
            onPick?.(value || null);
        }
    };
    const renderPicker = pickerProps => (
        <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={(selectedOption ?? emptyOption).value}
            onValueChange={handleChange}
            {...pickerProps}
        >
            {shownOptions.map(option => (
                <Picker.Item
                    key={option.value}
                    value={option.value}
                    label={option.label}
                    style={{ ...styles.item, color: colors.text }}
                />
            ))}
        </Picker>
    );

    if (Platform.OS === 'ios') {
        return (
            <WheelSelect label={label} hint={hint} error={error} text={selectedOption?.label ?? emptyLabel}>
                {renderPicker({ itemStyle: { color: colors.text, fontFamily: FONTS.regular } })}
            </WheelSelect>
        );
    }
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <ControlBox error={error}>
                {renderPicker({
                    dropdownIconColor: colors.muted,
                    style: [styles.picker, { color: colors.text }],
                })}
            </ControlBox>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    item: { fontFamily: FONTS.regular, fontSize: 15 },
    picker: {
        flex: 1,
        minWidth: 0,
        minHeight: CONTROL_HEIGHT - 2,
        marginHorizontal: SPACING.sm,
        borderWidth: 0,
        backgroundColor: 'transparent',
        fontFamily: FONTS.regular,
        fontSize: 15,
    },
});
