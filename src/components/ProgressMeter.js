import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

/** `fraction` is from 0 to 1. */
export const ProgressMeter = ({ label, fraction }) => {
    const colors = useColors();
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.meter}
        >
            <AppText variant="detail" tone="muted">{`${label} ${percent}%`}</AppText>
            <View style={[styles.track, { backgroundColor: colors.divider }]}>
                <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    meter: { gap: SPACING.xs },
    track: { height: 6, borderRadius: 3 },
});
