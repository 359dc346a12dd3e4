import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

const MIN_FIELD_WIDTH = 136;

/** Lays short fields side by side, and stacks them when the screen is narrow or the text is large. */
export const FieldRow = ({ children }) => {
    const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
    return (
        <View style={styles.row}>
            {Children.map(
                children,
                child => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
    cell: { flexGrow: 1 },
});
