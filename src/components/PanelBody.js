import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Free-form content inside a Panel. `gap` is a key of SPACING. */
export const PanelBody = ({ gap = 'lg', children }) => (
    <View style={[styles.body, { gap: SPACING[gap] }]}>{children}</View>
);

const styles = StyleSheet.create({
    body: { padding: SPACING.lg },
});
