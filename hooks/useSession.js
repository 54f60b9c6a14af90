import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Call `resetCaches` when the token stays but its household changes. */
export function useSession() {
    const { store, startSession, endSession, resetCaches } = useServices().session;
    const token = useStore(store, (state) => state.token);
    return { token, startSession, endSession, resetCaches };
}
