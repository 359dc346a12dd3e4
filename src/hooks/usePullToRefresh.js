import { useState } from 'react';
import { refreshServerData } from '../services/queryClient';

/** Returns the `refreshing` and `onRefresh` props of a RefreshControl or a list. */
export const usePullToRefresh = () => {
    const [refreshing, setRefreshing] = useState(false);
    const onRefresh = async () => {
        setRefreshing(true);
        await refreshServerData();
        setRefreshing(false);
    };
    return { refreshing, onRefresh };
};
