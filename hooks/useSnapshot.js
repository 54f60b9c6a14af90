import { createContext, useContext } from 'react';

export const SnapshotContext = createContext(undefined);
export const SnapshotStatusContext = createContext(null);

/**
 * Returns the household's snapshot with the optimistic updates of pending mutations, or undefined before it loads.
 *
 * @returns {import('../services/api/schema').components['schemas']['Snapshot'] | undefined}
 */
export function useSnapshot() {
    return useContext(SnapshotContext);
}

/** Returns `{ isPending, error, isVerified, requestSync }`. `isVerified` is true once a /sync request has ended. */
export function useSnapshotStatus() {
    return useContext(SnapshotStatusContext);
}
