import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { playSelectionHaptic } from '../../services/haptics';

/** Tracks which of `photos` are selected. A deleted photo leaves the selection, and Android Back clears it. */
export function usePhotoSelection(photos) {
    const [toggledIds, setToggledIds] = useState([]);
    const selectedIds = useMemo(() => {
        const existingIds = new Set(photos?.map((photo) => photo.id));
        return new Set(toggledIds.filter((id) => existingIds.has(id)));
    }, [photos, toggledIds]);
    const isSelecting = selectedIds.size > 0;

    const togglePhoto = useCallback((photoId) => {
        playSelectionHaptic();
        setToggledIds((ids) => (ids.includes(photoId) ? ids.filter((id) => id !== photoId) : [...ids, photoId]));
    }, []);

    useFocusEffect(
        useCallback(() => {
            if (!isSelecting || Platform.OS !== 'android') return undefined;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setToggledIds([]);
                return true;
            });
            return () => subscription.remove();
        }, [isSelecting]),
    );

    return { selectedIds, isSelecting, togglePhoto, clearSelection: () => setToggledIds([]) };
}
