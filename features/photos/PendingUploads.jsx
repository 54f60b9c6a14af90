import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/phone/Card';
import ProgressBar from '../../components/phone/ProgressBar';
import SectionLabel from '../../components/phone/SectionLabel';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import { isFailedUpload, useUploadQueue, useUploads } from './useUploads';

export default function PendingUploads() {
    const { cancelPending } = useUploadQueue();
    const uploads = useUploads().filter((upload) => !isFailedUpload(upload));
    if (uploads.length === 0) return null;

    const activeUploads = uploads.filter((upload) => upload.status === 'uploading');
    const waitingCount = uploads.length - activeUploads.length;
    return (
        <>
            <SectionLabel
                title={`Adding ${formatCount(uploads.length, 'photo')}`}
                actionLabel="Stop"
                onAction={cancelPending}
            />
            <Card style={styles.card}>
                {activeUploads.map(({ id, uri, name, progress }) => (
                    <View key={id} style={styles.row}>
                        <Image source={uri} alt="" cachePolicy="none" style={styles.thumbnail} />
                        <View style={styles.details}>
                            <ThemedText variant="label" numberOfLines={1} ellipsizeMode="middle">
                                {name}
                            </ThemedText>
                            <ProgressBar label={`Uploading ${name}`} progress={progress} />
                        </View>
                    </View>
                ))}
                {waitingCount > 0 && <ThemedText variant="caption">{waitingCount} more waiting</ThemedText>}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    thumbnail: { width: 44, height: 44, borderRadius: RADII.tile, backgroundColor: COLORS.border },
    details: { flex: 1, gap: SPACING.sm },
});
