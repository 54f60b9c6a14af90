import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useSnapshot, useSnapshotStatus } from '../../hooks/useSnapshot';
import { applyPendingCompletions } from '../../utils/pendingCompletions';
import { isEntryInSnapshot, isEntryUnsent } from './completionQueue';
import { CompletionQueueContext, DeliveryStatusContext } from './useCompletionQueue';
import { QueuedSnapshotContext } from './useQueuedSnapshot';
import { useQueueReplay } from './useQueueReplay';

/** Replays `queue` whenever the API is reachable, and provides the snapshot with its entries applied. */
export default function CompletionQueueProvider({ queue, children }) {
    const snapshot = useSnapshot();
    const { isVerified } = useSnapshotStatus();
    const isApiUnreachable = useIsOffline();
    const entries = useStore(queue.store, (state) => state.entries);
    const version = snapshot?.version;

    const unsentEntries = entries.filter(isEntryUnsent);
    const isEnabled = Boolean(snapshot) && isVerified && !isApiUnreachable;
    const hasDeliveryFailed = useQueueReplay({ queue, entry: unsentEntries[0], isEnabled });

    useEffect(() => {
        const isObsolete = (entry) => isEntryInSnapshot(entry, version);
        if (entries.some(isObsolete)) queue.removeEntries(isObsolete);
    }, [entries, version, queue]);

    const queuedSnapshot = useMemo(() => {
        const pendingEntries = entries.filter((entry) => !isEntryInSnapshot(entry, snapshot?.version));
        return snapshot && applyPendingCompletions(snapshot, pendingEntries);
    }, [snapshot, entries]);

    const isOffline = isApiUnreachable || hasDeliveryFailed;
    const unsentCount = unsentEntries.length;
    const deliveryStatus = useMemo(() => ({ isOffline, unsentCount }), [isOffline, unsentCount]);

    return (
        <CompletionQueueContext value={queue}>
            <DeliveryStatusContext value={deliveryStatus}>
                <QueuedSnapshotContext value={queuedSnapshot}>{children}</QueuedSnapshotContext>
            </DeliveryStatusContext>
        </CompletionQueueContext>
    );
}
