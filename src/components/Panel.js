import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { SectionTitle } from './SectionTitle';

/** A titled group of rows with dividers between them. Without rows it draws nothing. */
export const Panel = ({ title, link, note, children }) => {
    const colors = useColors();
    const rows = Children.toArray(children);
    if (rows.length === 0) {
        return null;
    }
    return (
        <View style={styles.panel}>
            {title ? <SectionTitle title={title} link={link} /> : null}
            <View style={[styles.body, { backgroundColor: colors.surface }]}>
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider style={styles.divider} />}
                        {row}
                    </Fragment>
                ))}
            </View>
            {note ? (
                <AppText variant="detail" tone="muted" style={styles.note}>
                    {note}
                </AppText>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    panel: { gap: SPACING.sm },
    body: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
    divider: { marginLeft: SPACING.lg },
    note: { paddingHorizontal: SPACING.xs },
});
