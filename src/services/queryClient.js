import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { STORAGE_VERSION } from '../store/persistence';

export const HOME_PATH = '/home';

const STALE_AFTER_MS = 5000;

export const queryClient = new QueryClient({
    defaultOptions: {
        // A call fails at once while offline, so that the screen can offer Retry instead of a spinner.
        queries: {
            networkMode: 'always',
            retry: false,
            staleTime: STALE_AFTER_MS,
            refetchOnWindowFocus: false,
        },
        mutations: { networkMode: 'always', gcTime: 0 },
    },
});

queryClient.setQueryDefaults([HOME_PATH], { gcTime: Infinity });

/** Only Home's reply is kept on the phone. It holds what clocking and the forms need offline, and no pay. */
export const PERSIST_OPTIONS = {
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'rekan.home', throttleTime: 250 }),
    buster: String(STORAGE_VERSION),
    maxAge: Infinity,
    dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) => queryKey[0] === HOME_PATH && state.data !== undefined,
    },
};

export const getHomeKey = session => [HOME_PATH, session?.memberId];

/** Marks all server data stale. The visible screen refetches now, and any other when it is shown. */
export const refreshServerData = async () => {
    // A first load in flight may have read the old data, and invalidation alone does not restart it.
    await queryClient.cancelQueries({ predicate: query => !query.isStatic() });
    await queryClient.invalidateQueries();
};
