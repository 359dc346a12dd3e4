import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { CONTROL_HEIGHT, CORNER_RADIUS, SPACING } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { useColors } from '../theme/useColors';

const PAPER_MODES = { primary: 'contained', secondary: 'outlined', link: 'text' };

/** `kind` is "primary", "secondary" or "link". */
export const ActionButton = ({
    label,
    kind = 'primary',
    tone = 'accent',
    icon,
    loading,
    disabled,
    onPress,
}) => {
    const colors = useColors();
    const isPrimary = kind === 'primary';
    return (
        <Button
            mode={PAPER_MODES[kind]}
            icon={icon}
            loading={loading}
            disabled={disabled || loading}
            buttonColor={isPrimary ? colors[tone] : undefined}
            textColor={isPrimary ? colors.onAccent : colors[tone]}
            accessibilityLabel={label}
            maxFontSizeMultiplier={1.3}
            onPress={() => onPress()}
            style={styles.button}
            contentStyle={styles.content}
            labelStyle={[styles.label, !icon && !loading && styles.labelWithoutIcon]}
        >
            {label}
        </Button>
    );
};

const styles = StyleSheet.create({
    button: { borderRadius: CORNER_RADIUS },
    content: { minHeight: CONTROL_HEIGHT },
    label: { fontFamily: FONTS.semiBold, fontSize: 15 },
    labelWithoutIcon: { marginHorizontal: SPACING.sm },
});
