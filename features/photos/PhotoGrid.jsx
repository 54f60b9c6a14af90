import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import Skeleton from '../../components/phone/Skeleton';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import PhotoTile from './PhotoTile';

const COLUMN_COUNT = 3;
const TILE_GAP = 6;
const SKELETON_TILE_COUNT = 12;

function useTileSize() {
    const gridWidth = useWindowDimensions().width - 2 * SPACING.screen;
    return Math.floor((gridWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);
}

export function PhotoGridSkeleton() {
    const size = useTileSize();
    const itemStyle = { width: size, borderRadius: RADII.input };
    return <Skeleton count={SKELETON_TILE_COUNT} height={size} style={styles.skeleton} itemStyle={itemStyle} />;
}

/** `selection` is the result of usePhotoSelection. */
export default function PhotoGrid({ photos, selection, ...listProps }) {
    const tileSize = useTileSize();
    const { selectedIds, isSelecting, togglePhoto } = selection;

    return (
        <FlatList
            {...listProps}
            data={photos}
            numColumns={COLUMN_COUNT}
            initialNumToRender={7}
            windowSize={5}
            columnWrapperStyle={styles.row}
            ListFooterComponent={isSelecting ? <View style={styles.selectionBarSpace} /> : null}
            renderItem={({ item, index }) => (
                <PhotoTile
                    photoId={item.id}
                    label={`Photo ${index + 1}`}
                    size={tileSize}
                    isSelecting={isSelecting}
                    isSelected={selectedIds.has(item.id)}
                    onToggle={togglePhoto}
                />
            )}
        />
    );
}

const styles = StyleSheet.create({
    row: { gap: TILE_GAP, marginBottom: TILE_GAP },
    skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
    selectionBarSpace: { height: SIZES.tabBar },
});
