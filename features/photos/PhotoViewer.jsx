import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import IconButton from '../../components/phone/IconButton';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, SPACING } from '../../constants/theme';
import { useSnapshot } from '../../hooks/useSnapshot';
import { navigateBack } from '../../services/navigation';
import { formatDate } from '../../utils/formatTime';
import { toLocalTime } from '../../utils/localTime';
import PhotoPage from './PhotoPage';
import { useDeletePhotos } from './useDeletePhotos';

/** Pages through the non-empty `photos`. When the visible one is deleted, the one that takes its index is shown. */
export default function PhotoViewer({ photos, initialId }) {
    const { width, height } = useWindowDimensions();
    const utcOffsets = useSnapshot()?.utc_offsets;
    const { deletePhotos, isDeleting } = useDeletePhotos();
    const listRef = useRef(null);
    const [position, setPosition] = useState({ id: initialId, index: 0 });

    const foundIndex = photos.findIndex((candidate) => candidate.id === position.id);
    const index = foundIndex >= 0 ? foundIndex : Math.min(position.index, photos.length - 1);
    const photo = photos[index];
    if (photo.id !== position.id || index !== position.index) setPosition({ id: photo.id, index });

    function handleScroll({ nativeEvent }) {
        const pageIndex = Math.round(nativeEvent.contentOffset.x / width);
        if (pageIndex !== index && photos[pageIndex]) setPosition({ id: photos[pageIndex].id, index: pageIndex });
    }

    const scrollBy = (pageCount) => listRef.current.scrollToIndex({ index: index + pageCount });

    return (
        <View style={styles.screen}>
            <FlatList
                // Scroll offsets no longer match the pages once their number or width changes.
                key={`${photos.length}-${width}`}
                ref={listRef}
                testID="photo-pager"
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                data={photos}
                initialScrollIndex={index}
                initialNumToRender={1}
                windowSize={3}
                getItemLayout={(_, pageIndex) => ({ index: pageIndex, length: width, offset: width * pageIndex })}
                onScroll={handleScroll}
                scrollEventThrottle={32}
                renderItem={({ item, index: pageIndex }) => (
                    <PhotoPage photoId={item.id} label={`Photo ${pageIndex + 1}`} style={{ width, height }} />
                )}
            />
            <SafeAreaView edges={['top']} style={[styles.bar, styles.topBar]}>
                <IconButton icon="x" label="Close" onPress={navigateBack} />
                <ThemedText variant="cardTitle" role="heading" align="center" aria-live="polite" style={styles.label}>
                    {index + 1} of {photos.length}
                </ThemedText>
                <IconButton
                    icon="trash-2"
                    label="Delete"
                    isDisabled={isDeleting}
                    onPress={() => deletePhotos([photo.id])}
                />
            </SafeAreaView>
            <SafeAreaView edges={['bottom']} style={[styles.bar, styles.bottomBar]}>
                <IconButton
                    icon="chevron-left"
                    label="Previous photo"
                    isDisabled={index === 0}
                    onPress={() => scrollBy(-1)}
                />
                <ThemedText variant="detail" color={COLORS.text} align="center" style={styles.label}>
                    {utcOffsets && `Added ${formatDate(toLocalTime(photo.created_at, utcOffsets).date, 'd MMMM yyyy')}`}
                </ThemedText>
                <IconButton
                    icon="chevron-right"
                    label="Next photo"
                    isDisabled={index === photos.length - 1}
                    onPress={() => scrollBy(1)}
                />
            </SafeAreaView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: COLORS.black },
    bar: {
        position: 'absolute',
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.screen,
        paddingVertical: SPACING.md,
        backgroundColor: COLORS.scrim,
    },
    topBar: { top: 0 },
    bottomBar: { bottom: 0 },
    label: { flex: 1 },
});
