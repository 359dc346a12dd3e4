import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Initials } from './Initials';

/**
 * A row: an `icon` or the initials of `personName`, a `title`, a second line `detail`, and a `value`, a
 * `trailing` element or a chevron. Further props go to the Pressable.
 */
export const PanelItem = ({
    icon,
    personName,
    title,
    detail,
    value,
    valueTone,
    trailing,
    tone,
    onPress,
    children,
    ...pressableProps
}) => {
    const colors = useColors();
    const content = (
        <>
            {icon ? <AppIcon name={icon} tone={tone} /> : null}
            {personName ? <Initials name={personName} /> : null}
            <View style={styles.texts}>
                <AppText variant="strong" tone={tone}>
                    {title}
                </AppText>
                {detail ? (
                    <AppText variant="detail" tone="muted">
                        {detail}
                    </AppText>
                ) : null}
                {children}
            </View>
            {value !== undefined && (
                <AppText variant="value" tone={valueTone} align="right" style={styles.value}>
                    {value}
                </AppText>
            )}
            {trailing}
            {onPress && trailing === undefined && !tone ? <AppIcon name="chevron-right" size={18} /> : null}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.pressed }]}
            {...pressableProps}
        >
            {content}
        </Pressable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: 52,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    texts: { flex: 1, gap: 2 },
    value: { maxWidth: '55%' },
});
