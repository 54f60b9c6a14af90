import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { shallow } from 'zustand/shallow';

import { NETWORK_ERROR_CODE } from './ApiError';

const STORAGE_KEY = 'starnest.queryCache';
// Change this when the shape of a cached answer changes. The cache holds nothing that the server lacks.
const CACHE_FORMAT_VERSION = '1';
// Serializing waits until the change that caused it is on screen.
const SAVE_DELAY_MS = 500;
const MAX_RETRY_COUNT = 3;
const RETRY_BASE_DELAY_MS = 500;

const DEFAULT_OPTIONS = {
    queries: {
        // Requests go out whatever the device says of its network: only a failed request means offline.
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: (failureCount, error) =>
            failureCount < MAX_RETRY_COUNT && (error.code === NETWORK_ERROR_CODE || error.status >= 500),
        retryDelay: (failureCount) => RETRY_BASE_DELAY_MS * 2 ** failureCount,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
};

const DEHYDRATE_OPTIONS = {
    // The default drops a query whose last refetch failed, which would empty the cache during an outage.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
    shouldDehydrateMutation: () => false,
};

const SUCCESS_STATE = { status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null };

/** Stores each query's data without its last failure, so that a restored query starts clean. */
function serializeCache(cache) {
    const queries = cache.clientState.queries.map((query) => ({
        ...query,
        state: { ...query.state, ...SUCCESS_STATE },
    }));
    return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

/** Creates the react-query client with its persistence in `cacheStorage`. */
export function createQueryCache(cacheStorage) {
    const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
    const persister = createAsyncStoragePersister({
        storage: cacheStorage,
        key: STORAGE_KEY,
        throttleTime: 0,
        serialize: serializeCache,
    });
    const persistOptions = { queryClient, persister, buster: CACHE_FORMAT_VERSION };

    function getPersistedData() {
        const queries = queryClient.getQueryCache().getAll().filter(DEHYDRATE_OPTIONS.shouldDehydrateQuery);
        return queries.map((query) => query.state.data);
    }

    /** Unlike persistQueryClientSubscribe(), writes nothing after a poll that changed no data. */
    function startPersisting() {
        let savedData = getPersistedData();
        let timer = null;

        function saveChanges() {
            timer = null;
            const data = getPersistedData();
            if (shallow(data, savedData)) return;
            savedData = data;
            persistQueryClientSave({ ...persistOptions, dehydrateOptions: DEHYDRATE_OPTIONS });
        }

        const unsubscribe = queryClient.getQueryCache().subscribe(() => {
            timer ??= setTimeout(saveChanges, SAVE_DELAY_MS);
        });
        return () => {
            unsubscribe();
            clearTimeout(timer);
        };
    }

    return {
        queryClient,
        restore: () => persistQueryClientRestore({ ...persistOptions, maxAge: Infinity }),
        startPersisting,
        erase() {
            // Unlike queryClient.clear(), a reset also empties the components that observe the query.
            for (const query of queryClient.getQueryCache().getAll()) query.reset();
            return persister.removeClient();
        },
    };
}
