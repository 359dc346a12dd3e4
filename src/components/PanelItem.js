import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Initials } from './Initials';
import { StatusChip } from './StatusChip';

/**
 * A row: an `icon` or the initials of `personName`, a `title` with its `status`, a second line `detail`,
 * and a `value`, a `trailing` element or a chevron. Further props go to the Pressable.
 */
export const PanelItem = ({
    icon,
    personName,
    title,
    status,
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
            <View style={styles.body}>
                <View style={styles.texts}>
                    <View style={styles.titleLine}>
                        <AppText variant="strong" tone={tone} style={styles.title}>
                            {title}
                        </AppText>
                        {status ? <StatusChip status={status} /> : null}
                    </View>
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
            </View>
            {trailing}
            {onPress && trailing === undefined && !tone && !status ? (
                <AppIcon name="chevron-right" size={18} />
            ) : null}
        </>
    );
    if (!onPress) {
        // A row that holds no control is read, and reached by keyboard, as one item.
        const isPlainText = !trailing && !children;
        return (
            <View accessible={isPlainText} tabIndex={isPlainText ? 0 : undefined} style={styles.row}>
                {content}
            </View>
        );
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
    // A value that needs over half of the row moves under the texts.
    body: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.md,
        rowGap: 2,
    },
    texts: { flexGrow: 1, flexBasis: '50%', gap: 2 },
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
        rowGap: 2,
    },
    title: { maxWidth: '100%' },
    value: { maxWidth: '100%' },
});
