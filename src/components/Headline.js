import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** The top of a screen: a large `title`, a second line, and `children` such as a status chip. */
export const Headline = ({ title, detail, children }) => (
    <View style={styles.headline}>
        <AppText variant="display" role="heading">
            {title}
        </AppText>
        {detail ? <AppText tone="muted">{detail}</AppText> : null}
        {children ? <View style={styles.extras}>{children}</View> : null}
    </View>
);

const styles = StyleSheet.create({
    headline: { gap: 2, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
    extras: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
