import { mapValues } from 'es-toolkit';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import { CORNER_RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const TONE_ICONS = {
    success: 'check-circle-outline',
    accent: 'bell-outline',
    danger: 'alert-circle-outline',
};

const ToastBubble = ({ icon, text, onPress }) => {
    const colors = useColors();
    return text ? (
        <Pressable role="status" onPress={onPress} style={[styles.bubble, { backgroundColor: colors.text }]}>
            <AppIcon name={icon} size={20} tone="surface" />
            <AppText variant="label" tone="surface" style={styles.text}>
                {text}
            </AppText>
        </Pressable>
    ) : null;
};

const RENDERERS = mapValues(TONE_ICONS, icon => ({ text1, onPress }) => (
    <ToastBubble icon={icon} text={text1} onPress={onPress} />
));

export const ToastHost = () => (
    <ToastMessage config={RENDERERS} topOffset={useSafeAreaInsets().top + SPACING.sm} />
);

const styles = StyleSheet.create({
    // The side margins keep the header's buttons within reach.
    bubble: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        marginHorizontal: TOUCH_TARGET + SPACING.sm,
        padding: SPACING.md,
        borderRadius: CORNER_RADIUS,
    },
    text: { flexShrink: 1 },
});
