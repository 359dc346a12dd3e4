import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

/** A strip of `figures`, each {label, value, tone?}. It belongs inside a Panel. */
export const Figures = ({ figures, large }) => {
    const colors = useColors();
    // A pair may hold amounts, which stack when they do not fit instead of breaking between digits.
    const widthStyle = figures.length === 2 ? styles.halfWidth : styles.equalWidth;
    return (
        <View style={styles.strip}>
            {figures.map(({ label, value, tone }, index) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value}`}
                    style={[
                        styles.figure,
                        widthStyle,
                        index > 0 && styles.divided,
                        { borderColor: colors.divider },
                    ]}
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
    strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingVertical: SPACING.md },
    figure: { gap: 2, paddingHorizontal: 2 },
    equalWidth: { flex: 1 },
    halfWidth: { flexGrow: 1, minWidth: '49%' },
    divided: { borderLeftWidth: StyleSheet.hairlineWidth },
});
