import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { SPACING } from '../theme/metrics';
import { PageFrame } from './PageFrame';

/** A scrolling screen. */
export const Page = ({ refreshable = true, children, ...frameProps }) => {
    const pullToRefresh = usePullToRefresh();
    return (
        <PageFrame {...frameProps}>
            <ScrollView
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
                refreshControl={refreshable ? <RefreshControl {...pullToRefresh} /> : undefined}
            >
                {children}
            </ScrollView>
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    content: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.xl },
});
