import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export const ButtonRow = ({ children }) => (
    <View style={styles.row}>
        {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
    cell: { flexGrow: 1, minWidth: '40%' },
});
