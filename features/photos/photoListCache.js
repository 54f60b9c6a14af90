import { PHOTOS_QUERY_KEY } from '../../hooks/usePhotos';

/** Drops `removedIds` from the cached list and puts `added` first, ahead of the refetch that the new version causes. */
export function updateCachedPhotos(queryClient, { added = [], removedIds = [] }) {
    const replacedIds = new Set([...removedIds, ...added.map((photo) => photo.id)]);
    queryClient.setQueryData(
        PHOTOS_QUERY_KEY,
        (data) => data && { ...data, photos: [...added, ...data.photos.filter((photo) => !replacedIds.has(photo.id))] },
    );
}
