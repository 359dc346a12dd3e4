import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { QueryPlaceholder, RefreshFailure } from './QueryState';
import { StateMessage } from './StateMessage';

// FlashList would otherwise keep a row that is added at the top above the viewport.
const NO_POSITION_ANCHOR = { disabled: true };

const getItemId = item => item.id;

/** Returns the handler for onEndReached. The end may be reached during a refetch, so the load can be deferred. */
const useLoadMore = ({ items, canLoadMore, fetchNextPage }) => {
    const [lastItemSeen, setLastItemSeen] = useState(null);
    const isAtEnd = lastItemSeen === items.at(-1);
    useEffect(() => {
        if (isAtEnd && canLoadMore) {
            fetchNextPage();
        }
    }, [isAtEnd, canLoadMore, fetchNextPage]);
    return () => setLastItemSeen(items.at(-1));
};

/** Draws the `list` of usePagedList as one virtualized panel. `empty` is the props of a StateMessage. */
export const PagedList = ({ list, items = list.items, renderItem, getKey = getItemId, header, empty }) => {
    const colors = useColors();
    const pullToRefresh = usePullToRefresh();
    const loadMore = useLoadMore(list);
    const lacksRows = !list.data || list.isFetchingNextPage || (list.hasNextPage && list.isError);

    const renderRow = ({ item, index }) => (
        <View
            style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === items.length - 1 && styles.lastRow,
                { backgroundColor: colors.surface },
            ]}
        >
            {index > 0 && <Divider style={styles.divider} />}
            {renderItem(item)}
        </View>
    );

    return (
        <FlashList
            {...pullToRefresh}
            data={items}
            renderItem={renderRow}
            keyExtractor={getKey}
            onEndReached={loadMore}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={NO_POSITION_ANCHOR}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    <RefreshFailure query={list} />
                    {/* The gap before this empty view separates the header from the first row. */}
                    <View />
                </View>
            }
            ListEmptyComponent={list.data && empty ? <StateMessage {...empty} /> : null}
            ListFooterComponent={lacksRows ? <QueryPlaceholder query={list} /> : null}
        />
    );
};

const styles = StyleSheet.create({
    content: { padding: SPACING.lg },
    header: { gap: SPACING.md },
    row: { overflow: 'hidden' },
    firstRow: { borderTopLeftRadius: CORNER_RADIUS, borderTopRightRadius: CORNER_RADIUS },
    lastRow: { borderBottomLeftRadius: CORNER_RADIUS, borderBottomRightRadius: CORNER_RADIUS },
    divider: { marginLeft: SPACING.lg },
});
