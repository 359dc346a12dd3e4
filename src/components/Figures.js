import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

/** A strip of `figures`, each {label, value, tone?}. It belongs inside a Panel. */
export const Figures = ({ figures, large }) => {
    const colors = useColors();
    return (
        <View style={styles.strip}>
            {figures.map(({ label, value, tone }, index) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value}`}
                    style={[styles.figure, index > 0 && styles.divided, { borderColor: colors.divider }]}
                >
                    <AppText variant={large ? 'display' : 'figure'} tone={tone} align="center">
                        {value}
                    </AppText>
                    <AppText variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.1}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', paddingVertical: SPACING.md },
    figure: { flex: 1, gap: 2, paddingHorizontal: 2 },
    divided: { borderLeftWidth: StyleSheet.hairlineWidth },
});
