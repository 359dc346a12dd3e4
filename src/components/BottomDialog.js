import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomInset } from '../hooks/useBottomInset';
import { registerOpenDialog } from '../store/dialogStore';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

const ENTRY_OFFSET = 400;
const DISMISS_OFFSET = 80;
const TIMING = { duration: 200 };

const useModalBehaviour = onClose => {
    const handleBackPress = useEffectEvent(() => {
        onClose();
        return true;
    });
    useEffect(() => Keyboard.dismiss(), []);
    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription.remove();
    }, []);
    useEffect(registerOpenDialog, []);
};

const DialogSurface = ({ title, text, footer, fullHeight, flush, onClose, children }) => {
    const { t } = useTranslation();
    const colors = useColors();
    const topInset = useSafeAreaInsets().top;
    const bottomInset = useBottomInset();
    useModalBehaviour(onClose);

    const offset = useSharedValue(ENTRY_OFFSET);
    useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
    const dragGesture = usePanGesture({
        onUpdate: event => offset.set(Math.max(0, event.translationY)),
        onDeactivate: event =>
            event.translationY > DISMISS_OFFSET ? scheduleOnRN(onClose) : offset.set(withTiming(0, TIMING)),
    });

    return (
        <View
            style={[styles.overlay, { backgroundColor: colors.backdrop, paddingTop: topInset + SPACING.xl }]}
        >
            <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
            <Animated.View
                role="dialog"
                aria-modal
                aria-label={title}
                style={[
                    styles.sheet,
                    fullHeight && styles.fill,
                    { backgroundColor: colors.surface },
                    !fullHeight && { paddingBottom: bottomInset },
                    slideStyle,
                ]}
            >
                <GestureDetector gesture={dragGesture}>
                    <View collapsable={false}>
                        <View style={[styles.handle, { backgroundColor: colors.divider }]} />
                        <View style={styles.header}>
                            <AppText variant="title" role="heading" style={styles.fill}>
                                {title}
                            </AppText>
                            <IconAction
                                icon="close"
                                tone="muted"
                                label={t('common.close')}
                                onPress={onClose}
                            />
                        </View>
                    </View>
                </GestureDetector>
                {fullHeight ? (
                    children
                ) : (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={flush ? styles.flushBody : styles.body}
                    >
                        {text ? <AppText tone="muted">{text}</AppText> : null}
                        {children}
                    </ScrollView>
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
        </View>
    );
};

/**
 * A bottom sheet that is open while it is mounted on the visible screen. Its body scrolls, without padding
 * if `flush`; with `fullHeight` the children fill it and scroll themselves.
 */
export const BottomDialog = props =>
    useIsFocused() ? (
        <Portal>
            <DialogSurface {...props} />
        </Portal>
    ) : null;

const styles = StyleSheet.create({
    overlay: { flex: 1, justifyContent: 'flex-end' },
    sheet: { flexShrink: 1, borderTopLeftRadius: SPACING.lg, borderTopRightRadius: SPACING.lg },
    fill: { flex: 1 },
    handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginTop: SPACING.sm },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
        paddingVertical: SPACING.xs,
    },
    body: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
    flushBody: { paddingBottom: SPACING.md },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
