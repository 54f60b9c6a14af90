import { createStore } from 'zustand/vanilla';

import { clearPhotoCache } from '../photoCache';

const STORAGE_KEY = 'starnest.token';

/** Holds the bearer token of this phone or TV. Each change of the token erases the cached answers. */
export function createSession({ secureStorage, queryCache }) {
    const store = createStore(() => ({ token: null }));

    function eraseCaches() {
        return Promise.all([queryCache.erase(), clearPhotoCache()]);
    }

    async function resetCaches() {
        await eraseCaches();
        await queryCache.queryClient.refetchQueries({ type: 'active' });
    }

    return {
        store,
        getToken: () => store.getState().token,
        resetCaches,

        async restore() {
            store.setState({ token: await secureStorage.getItem(STORAGE_KEY) });
        },

        async startSession(token) {
            await Promise.all([queryCache.erase(), secureStorage.setItem(STORAGE_KEY, token)]);
            store.setState({ token });
            await resetCaches();
        },

        async endSession() {
            store.setState({ token: null });
            await Promise.all([eraseCaches(), secureStorage.removeItem(STORAGE_KEY)]);
        },
    };
}
