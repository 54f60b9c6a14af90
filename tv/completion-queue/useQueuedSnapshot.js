import { createContext, useContext } from 'react';

export const QueuedSnapshotContext = createContext(undefined);

/** Returns the snapshot with this TV's unconfirmed completions and undos applied. */
export function useQueuedSnapshot() {
    return useContext(QueuedSnapshotContext);
}
