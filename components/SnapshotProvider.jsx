import { useMutationState, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { UtcOffsetsContext } from '../hooks/useHouseholdTime';
import { useSession } from '../hooks/useSession';
import { SnapshotContext, SnapshotStatusContext } from '../hooks/useSnapshot';
import { useSnapshotQuery } from '../hooks/useSnapshotQuery';
import { useVersionSocket } from '../hooks/useVersionSocket';
import { ApiError } from '../services/api/ApiError';
import { syncSnapshot } from '../services/sync/snapshotQuery';

const INACTIVE_SUBSCRIPTION_ERROR = new ApiError({ code: 'subscription_inactive', status: 403 });

function useOptimisticSnapshot(snapshot) {
    const mutations = useMutationState({
        filters: { status: 'pending', predicate: (mutation) => Boolean(mutation.meta?.updateSnapshot) },
        select: (mutation) => mutation,
    });
    return useMemo(
        () =>
            snapshot &&
            mutations.reduce((result, { meta, state }) => meta.updateSnapshot(result, state.variables), snapshot),
        [snapshot, mutations],
    );
}

/** Whether `query` has succeeded or failed since it was restored from the cache. */
function useIsVerified(query) {
    const [restoredAtMs] = useState(query.dataUpdatedAt);
    const [isVerified, setIsVerified] = useState(false);
    if (!isVerified && (query.dataUpdatedAt !== restoredAtMs || query.failureCount > 0)) setIsVerified(true);
    return isVerified;
}

/** Keeps the household's snapshot current while `isEnabled`, and provides it to useSnapshot(). */
export default function SnapshotProvider({ isEnabled = true, children }) {
    const queryClient = useQueryClient();
    const { token } = useSession();
    const isSyncing = isEnabled && Boolean(token);
    const query = useSnapshotQuery(isSyncing);
    useVersionSocket(isSyncing);

    const isSubscriptionInactive = Boolean(query.data?.isSubscriptionInactive);
    const snapshot = useOptimisticSnapshot(isSubscriptionInactive ? undefined : query.data);
    const isVerified = useIsVerified(query);
    // A refetch without data clears `error`. The last failure stays visible until a request succeeds.
    const [lastError, setLastError] = useState(null);
    const queryError = query.error ?? (query.data === undefined && query.errorUpdateCount > 0 ? lastError : null);
    if (queryError !== lastError) setLastError(queryError);
    const error = isSubscriptionInactive ? INACTIVE_SUBSCRIPTION_ERROR : queryError;
    const isPending = !snapshot && !error;

    const status = useMemo(
        () => ({ isPending, error, isVerified, requestSync: () => syncSnapshot(queryClient) }),
        [isPending, error, isVerified, queryClient],
    );

    return (
        <SnapshotStatusContext value={status}>
            <UtcOffsetsContext value={snapshot?.utc_offsets}>
                <SnapshotContext value={snapshot}>{children}</SnapshotContext>
            </UtcOffsetsContext>
        </SnapshotStatusContext>
    );
}
