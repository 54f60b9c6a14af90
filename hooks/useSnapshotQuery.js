import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { clearPhotoCache } from '../services/photoCache';
import {
    fetchSnapshot,
    invalidateVersionedQueries,
    isOtherQuery,
    SNAPSHOT_QUERY_KEY,
} from '../services/sync/snapshotQuery';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 60_000;
const OFFLINE_POLL_INTERVAL_MS = 5000;

/** Polls /sync, and refetches the other queries when the version changes. */
export function useSnapshotQuery(isEnabled) {
    const { api, queryClient, connectionStore, session } = useServices();
    const isOffline = useIsOffline();
    const query = useQuery({
        queryKey: SNAPSHOT_QUERY_KEY,
        queryFn: ({ signal }) => fetchSnapshot({ api, queryClient, connectionStore, signal }),
        enabled: isEnabled,
        refetchInterval: isOffline ? OFFLINE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
        // 'always' ignores the stored timestamp, which is in the future after a TV's clock restarts.
        refetchOnMount: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
    });

    const version = query.data?.version;
    const previousVersionRef = useRef(version);
    useEffect(() => {
        const hasChanged = ![undefined, version].includes(previousVersionRef.current) && version !== undefined;
        previousVersionRef.current = version;
        if (hasChanged) invalidateVersionedQueries(queryClient);
    }, [version, queryClient]);

    // An owner removed this parent, so the cached household is no longer theirs to see.
    const hasLostHousehold = version !== undefined && query.error?.code === 'household_required';
    useEffect(() => {
        if (hasLostHousehold) session.resetCaches();
    }, [hasLostHousehold, session]);

    const isSubscriptionInactive = Boolean(query.data?.isSubscriptionInactive);
    useEffect(() => {
        if (!isSubscriptionInactive) return;
        queryClient.removeQueries({ predicate: isOtherQuery });
        clearPhotoCache();
    }, [isSubscriptionInactive, queryClient]);

    return query;
}
