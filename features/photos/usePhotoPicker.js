import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';

import { MAX_PHOTOS } from '../../constants/limits';
import { useToast } from '../../hooks/useOverlay';
import { ApiError } from '../../services/api/ApiError';
import { countPendingUploads, useUploadQueue } from './useUploads';

/**
 * Returns `pickPhotos`, which opens the library and queues the choice, and `libraryAccess`: the 'all', 'limited' or
 * 'none' that the last attempt was granted, or null before the first.
 */
export function usePhotoPicker(photoCount) {
    const queue = useUploadQueue();
    const { showToast, showErrorToast } = useToast();
    const [libraryAccess, setLibraryAccess] = useState(null);

    async function pickPhotos() {
        const selectionLimit = MAX_PHOTOS - photoCount - countPendingUploads(queue.store.getState().uploads);
        if (selectionLimit <= 0) {
            showErrorToast(new ApiError({ code: 'photo_limit_reached' }));
            return;
        }

        try {
            const { granted, accessPrivileges = 'all' } = await ImagePicker.requestMediaLibraryPermissionsAsync();
            setLibraryAccess(granted ? accessPrivileges : 'none');
            if (!granted) return;

            const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
                mediaTypes: ['images'],
                allowsMultipleSelection: true,
                selectionLimit,
                // The originals are resized here, so the picker need not transcode them first.
                preferredAssetRepresentationMode: 'current',
            });
            if (!canceled) queue.addAssets(assets);
        } catch {
            showToast('Those photos couldn’t be opened. Please try again.', { tone: 'error' });
        }
    }

    return { pickPhotos, libraryAccess };
}
