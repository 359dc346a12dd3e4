import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLocale } from '@rekan/rules/language';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { BottomDialog } from '../components/BottomDialog';
import { useColors } from '../theme/useColors';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// Today may have a daylight-saving gap, in which a time could not be picked.
const TIME_REFERENCE_DATE = '2024-01-10';

// A draft saved through the API may hold any text as `value`.
const parseValue = (value, mode) => {
    const date = parseISO(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`);
    return isValid(date) ? date : new Date();
};

const formatValue = (date, mode) => format(date, VALUE_PATTERNS[mode]);

// The library's component would reset the open dialog on each render, so this uses its imperative API.
export const AndroidDateTimePicker = ({ mode, value, onConfirm, onCancel }) => {
    const { t } = useTranslation();
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value: parseValue(value, mode),
            is24Hour: true,
            positiveButton: { label: t('common.done') },
            negativeButton: { label: t('common.cancel') },
            onValueChange: (_event, date) => onConfirm(formatValue(date, mode)),
            onDismiss: () => onCancel(),
            onError: () => onCancel(),
        }),
    );
    useEffect(() => {
        Keyboard.dismiss();
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);
    return null;
};

export const IosDateTimePicker = ({ mode, title, value, onConfirm, onCancel }) => {
    const { t, i18n } = useTranslation();
    const colors = useColors();
    const [selectedDate, setSelectedDate] = useState(() => parseValue(value, mode));
    const handleConfirm = () => onConfirm(formatValue(selectedDate, mode));
    return (
        <BottomDialog
            flush
            title={title}
            footer={<ActionButton label={t('common.done')} onPress={handleConfirm} />}
            onClose={onCancel}
        >
            {/* iOS takes the 24-hour clock from `locale`. */}
            <NativeDateTimePicker
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={selectedDate}
                locale={getLocale(i18n.language)}
                accentColor={colors.accent}
                onValueChange={(_event, date) => setSelectedDate(date)}
                style={styles.picker}
            />
        </BottomDialog>
    );
};

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
