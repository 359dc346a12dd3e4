import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Panel } from './Panel';

/** Shows `facts`, a list of [label, value]. A fact without a value is left out. */
export const FactPanel = ({ facts, ...panelProps }) => (
    <Panel {...panelProps}>
        {facts
            .filter(([, value]) => value)
            .map(([label, value]) => (
                <View key={label} accessible style={styles.fact}>
                    <AppText tone="muted" style={styles.text}>
                        {label}
                    </AppText>
                    <AppText variant="strong" selectable style={styles.text}>
                        {value}
                    </AppText>
                </View>
            ))}
    </Panel>
);

const styles = StyleSheet.create({
    fact: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    text: { maxWidth: '100%' },
});
