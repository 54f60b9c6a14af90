import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { MAX_PHOTOS } from '../../constants/limits';
import { useToast } from '../../hooks/useOverlay';
import { ApiError } from '../../services/api/ApiError';
import { countPendingUploads, useUploadQueue } from './useUploads';

// The most that Android's system picker offers at a time.
const MAX_SELECTION_COUNT = Platform.OS === 'android' ? 100 : MAX_PHOTOS;

async function requestLibraryAccess() {
    // Android's system picker needs no permission, and the app declares none, so a request would always be denied.
    if (Platform.OS === 'android') return 'all';
    const { granted, accessPrivileges = 'all' } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    return granted ? accessPrivileges : 'none';
}

/**
 * Returns `pickPhotos`, which opens the library and queues the choice, and `libraryAccess`: the 'all', 'limited' or
 * 'none' that the last attempt was granted, or null before the first.
 */
export function usePhotoPicker(photoCount) {
    const queue = useUploadQueue();
    const { showToast, showErrorToast } = useToast();
    const [libraryAccess, setLibraryAccess] = useState(null);

    async function pickPhotos() {
        const freeCount = MAX_PHOTOS - photoCount - countPendingUploads(queue.store.getState().uploads);
        if (freeCount <= 0) {
            showErrorToast(new ApiError({ code: 'photo_limit_reached' }));
            return;
        }

        try {
            const access = await requestLibraryAccess();
            setLibraryAccess(access);
            if (access === 'none') return;

            const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
                mediaTypes: ['images'],
                allowsMultipleSelection: true,
                selectionLimit: Math.min(freeCount, MAX_SELECTION_COUNT),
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
