import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MINUTE_MS } from '../constants/time';
import { useApi } from './useApi';
import { useSnapshot } from './useSnapshot';

export const PHOTOS_QUERY_KEY = ['photos'];

/**
 * Returns `{ photos, error, refetch }`, newest photo first. `photos` is undefined until the list has loaded.
 * The list is fetched again only when the snapshot's `photos_version` differs from the one that it was fetched for.
 */
export function usePhotos() {
    const api = useApi();
    const photosVersion = useSnapshot()?.photos_version;
    const isEnabled = photosVersion !== undefined;
    const { data, dataUpdatedAt, error, refetch } = useQuery({
        queryKey: PHOTOS_QUERY_KEY,
        queryFn: async ({ signal }) => ({ photosVersion, photos: (await api.GET('/photos', { signal })).data }),
        enabled: isEnabled,
        staleTime: (query) => (query.state.data?.photosVersion === photosVersion ? Infinity : 0),
        refetchInterval: (query) => query.state.status === 'error' && MINUTE_MS,
        meta: { isVersionIndependent: true },
    });

    const fetchedVersion = data?.photosVersion;
    useEffect(() => {
        if (isEnabled && fetchedVersion !== undefined && fetchedVersion !== photosVersion) {
            refetch({ cancelRefetch: false });
        }
    }, [isEnabled, fetchedVersion, dataUpdatedAt, photosVersion, refetch]);

    return { photos: data?.photos, error, refetch };
}
