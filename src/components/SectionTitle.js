import { Pressable, StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../theme/metrics';
import { AppText } from './AppText';

/** `link` is {label, onPress}. */
export const SectionTitle = ({ title, link }) => (
    <View style={styles.header}>
        <AppText variant="label" tone="muted" role="heading" style={styles.title}>
            {title}
        </AppText>
        {link ? (
            <Pressable
                role="button"
                onPress={() => link.onPress()}
                style={({ pressed }) => [styles.link, pressed && styles.pressed]}
            >
                <AppText variant="label" tone="accent">
                    {link.label}
                </AppText>
            </Pressable>
        ) : null}
    </View>
);

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingTop: SPACING.sm,
        paddingHorizontal: SPACING.xs,
    },
    title: { flex: 1 },
    link: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        marginVertical: -13,
        alignItems: 'flex-end',
        justifyContent: 'center',
    },
    pressed: { opacity: 0.5 },
});
