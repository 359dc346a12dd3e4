import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export const ChipRow = ({ children }) => <View style={styles.row}>{children}</View>;

/** Further props go to the Pressable. */
export const ChipButton = ({ label, icon, selected, onPress, ...pressableProps }) => {
    const colors = useColors();
    const tone = selected ? 'onAccent' : 'text';
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            {...pressableProps}
        >
            <View style={[styles.chip, { backgroundColor: selected ? colors.accent : colors.mutedSoft }]}>
                <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
                {icon ? <AppIcon name={icon} size={16} tone={tone} /> : null}
            </View>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    pressed: { opacity: 0.6 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        borderRadius: 10,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    label: { flexShrink: 1 },
});
