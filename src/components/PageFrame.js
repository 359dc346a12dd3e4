import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

/** A screen's content above its pinned `footer`. `footerNote` says why the footer's button is disabled. */
export const PageFrame = ({ footer, footerNote, children }) => {
    const colors = useColors();
    const bottomInset = useBottomInset();
    return (
        <View
            style={[
                styles.fill,
                { backgroundColor: footer ? colors.surface : colors.page, paddingBottom: bottomInset },
            ]}
        >
            <View style={[styles.fill, { backgroundColor: colors.page }]}>{children}</View>
            {footer ? (
                <View style={[styles.footer, { borderColor: colors.divider }]}>
                    {footerNote ? (
                        <AppText variant="detail" tone="muted" align="center">
                            {footerNote}
                        </AppText>
                    ) : null}
                    {footer}
                </View>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    footer: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
});
