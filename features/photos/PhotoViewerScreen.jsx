import { useLocalSearchParams } from 'expo-router';

import EmptyState from '../../components/phone/EmptyState';
import QueryBoundary from '../../components/phone/QueryBoundary';
import StackScreen from '../../components/phone/StackScreen';
import { usePhotos } from '../../hooks/usePhotos';
import { navigateBack } from '../../services/navigation';
import PhotoViewer from './PhotoViewer';

export default function PhotoViewerScreen() {
    const { id } = useLocalSearchParams();
    const { photos, error, refetch } = usePhotos();
    if (photos?.length > 0) return <PhotoViewer photos={photos} initialId={id} />;

    return (
        <StackScreen navigation="close">
            <QueryBoundary query={{ data: photos, error, refetch }}>
                {() => (
                    <EmptyState
                        emoji="🖼️"
                        title="No photos left"
                        actionLabel="Back to Photos"
                        onAction={navigateBack}
                    />
                )}
            </QueryBoundary>
        </StackScreen>
    );
}
