import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatCount } from '../../utils/formatCount';
import { updateCachedPhotos } from './photoListCache';
import { uploadPhoto } from './uploadPhoto';
import { createUploadQueue } from './uploadQueue';
import { countPendingUploads, UploadQueueContext } from './useUploads';

/** Holds the upload queue above the navigator, so that uploads continue on every screen. */
export default function PhotoUploadProvider({ children }) {
    const { api, uploadFile, queryClient } = useServices();
    const { showToast } = useToast();
    const pathname = usePathname();
    const { token } = useSession();
    const householdId = useSnapshot()?.household.id;
    const [queue] = useState(() =>
        createUploadQueue(async (upload, options) => {
            const photo = await uploadPhoto({ api, uploadFile, upload, ...options });
            if (!options.signal.aborted) updateCachedPhotos(queryClient, { added: [photo] });
        }),
    );

    const reportFailures = useEffectEvent((failedCount) => {
        if (failedCount === 0 || pathname === '/photos') return;
        showToast(`${formatCount(failedCount, 'photo')} couldn’t be added`, {
            tone: 'error',
            actionLabel: 'View',
            onAction: () => router.navigate('/photos'),
        });
    });

    useEffect(
        () =>
            queue.store.subscribe(({ uploads }, previous) => {
                const hasFinished = countPendingUploads(previous.uploads) > 0 && countPendingUploads(uploads) === 0;
                if (hasFinished) reportFailures(uploads.length);
            }),
        [queue],
    );

    // Photos that were picked for one household must never reach the next one.
    useEffect(() => queue.clear, [queue, token, householdId]);

    return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
