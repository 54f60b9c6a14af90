import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import ListRow from '../../components/phone/ListRow';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatElapsedTime } from '../../utils/formatTime';

export default function TvRow({ device, onPress }) {
    const elapsedTime = useHouseholdTime(({ nowMs }) => formatElapsedTime(nowMs - Date.parse(device.last_seen_at)));
    const isLargeText = useIsLargeText();
    const statusLabel = device.is_online ? 'Online' : 'Offline';
    const trailing = (
        <View style={styles.status}>
            {device.is_online && <View style={styles.onlineDot} />}
            {!isLargeText && <ThemedText variant="detail">{statusLabel}</ThemedText>}
            <Icon name="chevron-right" size={18} color={COLORS.textSecondary} />
        </View>
    );
    const subtitle = device.is_online ? undefined : `Last seen ${elapsedTime}`;
    return (
        <ListRow
            icon="tv"
            title={device.name}
            subtitle={subtitle}
            value={isLargeText ? statusLabel : undefined}
            trailing={trailing}
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    onlineDot: { width: 8, height: 8, borderRadius: RADII.capsule, backgroundColor: COLORS.success },
});
