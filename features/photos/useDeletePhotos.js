import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useConfirm, useToast } from '../../hooks/useOverlay';
import { formatCount } from '../../utils/formatCount';
import { updateCachedPhotos } from './photoListCache';

/** Returns `{ deletePhotos(photoIds), isDeleting }`. The function asks for confirmation first. */
export function useDeletePhotos() {
    const api = useApi();
    const queryClient = useQueryClient();
    const confirm = useConfirm();
    const { showErrorToast } = useToast();
    const { mutate, isPending } = useHouseholdMutation({
        async mutationFn(photoIds) {
            await api.POST('/photos/batch-delete', { body: { photo_ids: photoIds } });
            updateCachedPhotos(queryClient, { removedIds: photoIds });
        },
        onError: showErrorToast,
    });

    async function deletePhotos(photoIds) {
        const isConfirmed = await confirm({
            title: photoIds.length === 1 ? 'Delete this photo?' : `Delete ${formatCount(photoIds.length, 'photo')}?`,
            message: 'Deleted photos leave the TV straight away. The originals stay in your phone’s library.',
            confirmLabel: photoIds.length === 1 ? 'Delete photo' : 'Delete photos',
            isDestructive: true,
        });
        if (isConfirmed) mutate(photoIds);
    }

    return { deletePhotos, isDeleting: isPending };
}
