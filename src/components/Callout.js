import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

const TONE_ICONS = {
    muted: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    danger: 'alert-circle-outline',
};

/** A message inside a screen. `action` is the {icon, label, onPress} of a button at its end. */
export const Callout = ({ tone = 'muted', icon = TONE_ICONS[tone], title, text, action }) => {
    const colors = useColors();
    return (
        <View
            role={tone === 'danger' ? 'alert' : undefined}
            aria-live="polite"
            style={[styles.callout, { backgroundColor: colors[`${tone}Soft`] }]}
        >
            <AppIcon name={icon} tone={tone} size={20} />
            <View style={styles.texts}>
                {title ? (
                    <AppText variant="label" tone={tone}>
                        {title}
                    </AppText>
                ) : null}
                {text ? (
                    <AppText variant="detail" tone={tone}>
                        {text}
                    </AppText>
                ) : null}
            </View>
            {action ? <IconAction {...action} tone={tone} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    callout: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: CORNER_RADIUS,
        paddingLeft: SPACING.md,
    },
    texts: { flex: 1, padding: SPACING.md },
});
