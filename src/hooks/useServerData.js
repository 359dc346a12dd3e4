import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { runQuery } from '../services/http.service';

/** Loads a service's `query` while the screen is visible. A falsy `query` loads nothing. */
export const useServerData = query =>
    useQuery({
        queryKey: [query?.path, query?.params],
        queryFn: () => runQuery(query),
        enabled: Boolean(query),
        subscribed: useIsFocused(),
    });

/** Loads `query` once for each visit to a screen and never from the cache, for state that starts from it. */
export const useInitialData = query =>
    useQuery({
        queryKey: [query.path, query.params, useId()],
        queryFn: () => runQuery(query),
        staleTime: 'static',
        gcTime: 0,
    });
