import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { syncSnapshot } from '../services/sync/snapshotQuery';
import { openVersionSocket } from '../services/sync/versionSocket';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Syncs on each push while the app is in the foreground. */
export function useVersionSocket(isEnabled) {
    const { apiUrl, queryClient } = useServices();
    const { token } = useSession();
    const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
    const isConnected = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

    useEffect(() => {
        // The request finds out at once whether the API is still reachable.
        if (!isConnected) syncSnapshot(queryClient);
    }, [isConnected, queryClient]);

    // `isConnected` is a dependency because a socket that outlives a network change can be dead without closing.
    useEffect(() => {
        if (!isEnabled || !isForeground) return undefined;
        const requestSync = () => syncSnapshot(queryClient);
        return openVersionSocket({ apiUrl, token, onVersion: requestSync, onDisconnect: requestSync });
    }, [isEnabled, isForeground, isConnected, apiUrl, token, queryClient]);
}
