import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/phone/Button';
import IconButton from '../../components/phone/IconButton';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useDeletePhotos } from './useDeletePhotos';

/** Floats above the tab bar, so that it is in reach wherever the grid is scrolled to. */
export default function SelectionBar({ photoIds, onCancel }) {
    const { deletePhotos, isDeleting } = useDeletePhotos();
    const bottom = useSafeAreaInsets().bottom + SIZES.tabBar + SPACING.xxl;

    return (
        <View style={[styles.bar, { bottom }]}>
            <IconButton icon="x" label="Cancel selection" onPress={onCancel} />
            <ThemedText variant="bodyStrong" aria-live="polite" style={styles.count}>
                {photoIds.length} selected
            </ThemedText>
            <Button
                label="Delete"
                icon="trash-2"
                variant="destructive"
                isCompact
                isLoading={isDeleting}
                onPress={() => deletePhotos(photoIds)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        left: SPACING.lg,
        right: SPACING.lg,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.sm,
        borderWidth: 1,
        borderColor: COLORS.glassStrong,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.surface,
    },
    count: { flex: 1 },
});
