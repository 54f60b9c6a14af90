import { createStore } from 'zustand/vanilla';

import { createApiClient } from './api/apiClient';
import { forwardDeviceEvents } from './api/deviceEvents';
import { createQueryCache } from './api/queryCache';
import { createSession } from './session/session';
import { createServerClock } from './sync/serverClock';

/** Wires the parts that phone and TV share to reach the API, from the adapters in `services`. */
export function createDataLayer({ apiUrl, secureStorage, cacheStorage }) {
    const queryCache = createQueryCache(cacheStorage);
    const session = createSession({ secureStorage, queryCache });
    const serverClock = createServerClock(cacheStorage);
    const connectionStore = createStore(() => ({ isOffline: false }));

    return {
        api: createApiClient({ apiUrl, session, serverClock, connectionStore }),
        queryClient: queryCache.queryClient,
        session,
        serverClock,
        connectionStore,

        /** Loads the stored state. A part that cannot be read starts empty, and the server fills it again. */
        async restore() {
            await Promise.all([session, serverClock, queryCache].map((part) => part.restore().catch(console.error)));
        },

        /** Starts the timers and listeners. Returns a function that stops them. */
        start() {
            const stopFunctions = [forwardDeviceEvents(), serverClock.start(), queryCache.startPersisting()];
            return () => stopFunctions.forEach((stop) => stop());
        },
    };
}
