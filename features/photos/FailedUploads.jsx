import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Button from '../../components/phone/Button';
import Card from '../../components/phone/Card';
import ThemedText from '../../components/phone/ThemedText';
import { MAX_PHOTO_BYTES } from '../../constants/limits';
import { COLORS, SPACING } from '../../constants/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/formatCount';
import { isFailedUpload, useUploadQueue, useUploads } from './useUploads';

const MAX_LISTED_NAMES = 10;
const REJECTED_FILE_CODES = ['payload_too_large', 'unsupported_image', 'damaged_image', 'image_too_large'];
const OVERSIZE_MESSAGE = `Photos over ${MAX_PHOTO_BYTES / 2 ** 20} MB can’t be added.`;

/** Returns `[message, names]` pairs, so that a hundred uploads that failed offline take one row. */
function groupNamesByMessage(uploads) {
    const namesByMessage = new Map();
    for (const { name, error } of uploads) {
        const message = error.code === 'payload_too_large' ? OVERSIZE_MESSAGE : getErrorMessage(error);
        namesByMessage.set(message, [...(namesByMessage.get(message) ?? []), name]);
    }
    return [...namesByMessage];
}

function formatNames(names) {
    const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
    return names.length > MAX_LISTED_NAMES ? `${listedNames} and ${names.length - MAX_LISTED_NAMES} more` : listedNames;
}

export default function FailedUploads() {
    const { retryFailed, dismissFailed } = useUploadQueue();
    const uploads = useUploads().filter(isFailedUpload);
    if (uploads.length === 0) return null;
    const canRetry = uploads.some(({ error }) => !REJECTED_FILE_CODES.includes(error.code));

    return (
        <Card tintColor={COLORS.error} style={styles.card}>
            <View style={styles.row}>
                <Icon name="alert-circle" color={COLORS.error} />
                <ThemedText variant="cardTitle" role="alert" style={styles.fill}>
                    {formatCount(uploads.length, 'photo')} couldn’t be added
                </ThemedText>
            </View>
            {groupNamesByMessage(uploads).map(([message, names]) => (
                <View key={message} accessible>
                    <ThemedText variant="label">{formatNames(names)}</ThemedText>
                    <ThemedText variant="detail">{message}</ThemedText>
                </View>
            ))}
            <View style={styles.row}>
                <Button label="Dismiss" variant="secondary" isCompact onPress={dismissFailed} style={styles.fill} />
                {canRetry && <Button label="Try again" isCompact onPress={retryFailed} style={styles.fill} />}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    fill: { flex: 1 },
});
