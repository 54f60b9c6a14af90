import { createContext, useContext, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { createCompletionQueue } from './completionQueue';

export const CompletionQueueContext = createContext(null);
export const DeliveryStatusContext = createContext(null);

/** Creates the queue, and returns it once its stored entries are loaded. An unpaired TV's queue is emptied. */
export function useRestoredQueue() {
    const { queueStorage } = useServices();
    const { token } = useSession();
    const [queue, setQueue] = useState(null);

    useEffect(() => {
        const newQueue = createCompletionQueue(queueStorage);
        newQueue.restore().then(() => setQueue(newQueue));
    }, [queueStorage]);

    useEffect(() => {
        if (!token) queue?.removeEntries(() => true);
    }, [token, queue]);

    return queue;
}

export function useCompletionQueue() {
    return useContext(CompletionQueueContext);
}

/** Returns `{ isOffline, unsentCount }`. `isOffline` is also true while the server fails the oldest entry. */
export function useDeliveryStatus() {
    return useContext(DeliveryStatusContext);
}
