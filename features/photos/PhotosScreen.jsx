import EmptyState from '../../components/phone/EmptyState';
import ErrorState from '../../components/phone/ErrorState';
import IconButton from '../../components/phone/IconButton';
import TabScreen from '../../components/phone/TabScreen';
import ThemedText from '../../components/phone/ThemedText';
import { MAX_PHOTOS } from '../../constants/limits';
import { usePhotos } from '../../hooks/usePhotos';
import { useSnapshotStatus } from '../../hooks/useSnapshot';
import FailedUploads from './FailedUploads';
import LibraryAccessBanner from './LibraryAccessBanner';
import PendingUploads from './PendingUploads';
import PhotoGrid, { PhotoGridSkeleton } from './PhotoGrid';
import SelectionBar from './SelectionBar';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoSelection } from './usePhotoSelection';
import { useUploads } from './useUploads';

export default function PhotosScreen() {
    const { photos, error: photosError, refetch } = usePhotos();
    const { error: snapshotError, requestSync } = useSnapshotStatus();
    const photoCount = photos?.length ?? 0;
    const { pickPhotos, libraryAccess } = usePhotoPicker(photoCount);
    const selection = usePhotoSelection(photos);
    const hasUploads = useUploads((uploads) => uploads.length > 0);
    const handleRefresh = () => Promise.all([requestSync(), refetch()]);

    function renderPlaceholder() {
        const error = photosError ?? snapshotError;
        if (!photos) return error ? <ErrorState error={error} onRetry={handleRefresh} /> : <PhotoGridSkeleton />;
        if (hasUploads) return null;
        return (
            <EmptyState
                emoji="🖼️"
                title="Fill the TV with photos"
                message="Add your favourites, and they’ll play whenever nobody is using the remote."
                actionLabel="Choose photos"
                onAction={pickPhotos}
            />
        );
    }

    return (
        <>
            <TabScreen
                title="Photos"
                eyebrow={photoCount > 0 ? `${photoCount} of ${MAX_PHOTOS} photos` : 'For the TV’s slideshow'}
                action={<IconButton icon="plus" label="Add photos" variant="primary" onPress={pickPhotos} />}
                onRefresh={handleRefresh}
                renderList={(listProps) => (
                    <PhotoGrid
                        {...listProps}
                        photos={photos}
                        selection={selection}
                        ListEmptyComponent={renderPlaceholder()}
                    />
                )}
            >
                <LibraryAccessBanner libraryAccess={libraryAccess} />
                <FailedUploads />
                <PendingUploads />
                {photoCount > 0 && (
                    <ThemedText variant="caption">Touch and hold a photo to select or delete it.</ThemedText>
                )}
            </TabScreen>
            {selection.isSelecting && (
                <SelectionBar photoIds={[...selection.selectedIds]} onCancel={selection.clearSelection} />
            )}
        </>
    );
}
