import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, CORNER_RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText';

export const FieldError = ({ error }) =>
    error?.message ? (
        <AppText variant="detail" tone="danger" role="alert" aria-live="polite">
            {error.message}
        </AppText>
    ) : null;

/** A field's label above its control, and its `error` (of react-hook-form) or `hint` below. */
export const FieldFrame = ({ label, optional, hint, error, children }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.field}>
            <AppText variant="label" tone="muted">
                {optional ? t('common.optionalLabel', { label }) : label}
            </AppText>
            {children}
            <FieldError error={error} />
            {hint && !error ? (
                <AppText variant="detail" tone="muted">
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
};

/** The outlined box around a control. */
export const ControlBox = ({ error, focused, children }) => {
    const colors = useColors();
    const restingColor = focused ? colors.accent : colors.outline;
    return (
        <View
            style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: error ? colors.danger : restingColor },
            ]}
        >
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: 6 },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: CONTROL_HEIGHT,
        borderWidth: 1,
        borderRadius: CORNER_RADIUS,
        overflow: 'hidden',
    },
});
