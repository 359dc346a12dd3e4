import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Stands in for content that is empty or failed to load, and says what to do next. */
export const StateMessage = ({ icon, title, text, children }) => (
    <View style={styles.message}>
        <AppIcon name={icon} size={32} />
        <AppText variant="strong" align="center">
            {title}
        </AppText>
        {text ? (
            <AppText variant="detail" tone="muted" align="center">
                {text}
            </AppText>
        ) : null}
        {children ? <View style={styles.action}>{children}</View> : null}
    </View>
);

const styles = StyleSheet.create({
    message: {
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.xxl,
    },
    action: { minWidth: 140, marginTop: SPACING.sm },
});
