import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { OfflineBanner } from './OfflineBanner';
import { PagedList } from './PagedList';
import { PageFrame } from './PageFrame';

/** A screen that is one PagedList, under a fixed `toolbar` of search and filters. `children` are its dialogs. */
export const ListPage = ({ toolbar, header, offlineText, footer, footerNote, children, ...listProps }) => {
    const colors = useColors();
    return (
        <PageFrame footer={footer} footerNote={footerNote}>
            {toolbar ? (
                <View style={[styles.toolbar, { backgroundColor: colors.surface }]}>{toolbar}</View>
            ) : null}
            <PagedList
                {...listProps}
                header={
                    <>
                        <OfflineBanner text={offlineText} />
                        {header}
                    </>
                }
            />
            {children}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    toolbar: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
