import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { runQuery } from '../services/http.service';

/** Loads a service's list `query` page by page. Returns TanStack's result with `items` and `firstPage`. */
export const usePagedList = ({ path, params }) => {
    const {
        data: cachedData,
        error,
        isError,
        hasNextPage,
        isFetching,
        isFetchingNextPage,
        fetchNextPage,
        refetch,
    } = useInfiniteQuery({
        queryKey: [path, params, 'paged'],
        queryFn: ({ pageParam }) => runQuery({ path, params: { ...params, cursor: pageParam } }),
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
        subscribed: useIsFocused(),
    });
    // A refusal means that the user may no longer see the rows that were loaded before.
    const data = error?.isRefusal ? undefined : cachedData;
    const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
    const canLoadMore = hasNextPage && !isFetching && !isError;

    return {
        items,
        firstPage: data?.pages[0],
        data,
        error,
        isError,
        isFetching,
        isFetchingNextPage,
        hasNextPage,
        canLoadMore,
        fetchNextPage,
        refetch,
    };
};

/** Like usePagedList, and loads every page: for the choices of a picker. */
export const useWholeList = query => {
    const list = usePagedList(query);
    const { canLoadMore, fetchNextPage } = list;
    useEffect(() => {
        if (canLoadMore) {
            fetchNextPage();
        }
    }, [canLoadMore, fetchNextPage]);
    return list;
};
