import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'starnest.token';

/** Holds the bearer token of this phone or TV. Each change of the token erases the cached answers. */
export function createSession({ secureStorage, queryCache }) {
    const store = createStore(() => ({ token: null }));

    async function resetCaches() {
        await queryCache.erase();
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
            await Promise.all([queryCache.erase(), secureStorage.removeItem(STORAGE_KEY)]);
        },
    };
}
