export const SNAPSHOT_QUERY_KEY = ['snapshot'];

// Replaces the snapshot after a 403, and is persisted like one, so that an offline start shows no data either.
const INACTIVE_SUBSCRIPTION_MARKER = { isSubscriptionInactive: true };

// Without a subscription, a phone's snapshot omits these.
const EMPTY_PARTS = {
    routines: [],
    completions: [],
    excused_periods: [],
    rewards: [],
    calendars: [],
    events: [],
    weather: null,
};

function applyAnswer(snapshot, answer) {
    if (!answer) return snapshot;
    return answer.partial ? { ...snapshot, ...answer, partial: false } : { ...EMPTY_PARTS, ...answer };
}

/**
 * The query function of the snapshot.
 *
 * @returns {Promise<import('../api/schema').components['schemas']['Snapshot']>}
 */
export async function fetchSnapshot({ api, queryClient, connectionStore, signal }) {
    const since = queryClient.getQueryData(SNAPSHOT_QUERY_KEY)?.version;
    try {
        const { data: answer } = await api.GET('/sync', { params: { query: { since } }, signal });
        const snapshot = queryClient.getQueryData(SNAPSHOT_QUERY_KEY);
        // An answer applies only to the version that it was requested for; it may be lower after a database restore.
        return snapshot?.version === since ? applyAnswer(snapshot, answer) : snapshot;
    } catch (error) {
        if (error.code === 'subscription_inactive') return INACTIVE_SUBSCRIPTION_MARKER;
        if (error.isTransient) connectionStore.setState({ isOffline: true });
        throw error;
    }
}

/** Resolves when a /sync request that began after this call has finished. It never rejects. */
export async function syncSnapshot(queryClient) {
    const filters = { queryKey: SNAPSHOT_QUERY_KEY, type: 'active' };
    // refetchQueries() joins a first load that is in flight, which may have been answered before the change.
    const isFirstLoad = queryClient.getQueryData(SNAPSHOT_QUERY_KEY) === undefined;
    if (isFirstLoad) await queryClient.refetchQueries(filters);
    await queryClient.refetchQueries(filters);
}

export function isOtherQuery(query) {
    return query.queryKey[0] !== SNAPSHOT_QUERY_KEY[0];
}

/** Marks every other query stale, which refetches those on screen. */
export function invalidateVersionedQueries(queryClient) {
    return queryClient.invalidateQueries({
        predicate: (query) => isOtherQuery(query) && !query.meta?.isVersionIndependent,
    });
}
