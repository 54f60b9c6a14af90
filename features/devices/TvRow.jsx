import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import ListRow from '../../components/phone/ListRow';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, RADII } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { formatElapsedTime } from '../../utils/formatTime';

function formatTvStatus(device, nowMs) {
    if (device.is_online) return 'Online';
    return `Last seen ${formatElapsedTime(nowMs - Date.parse(device.last_seen_at))}`;
}

export default function TvRow({ device, onPress }) {
    const status = useHouseholdTime(({ nowMs }) => formatTvStatus(device, nowMs));
    const trailing = (
        <>
            {device.is_online && <View style={styles.onlineDot} />}
            <ThemedText variant="detail" align="right" style={styles.status}>
                {status}
            </ThemedText>
            <Icon name="chevron-right" size={18} color={COLORS.textSecondary} />
        </>
    );
    return <ListRow icon="tv" title={device.name} trailing={trailing} onPress={onPress} />;
}

const styles = StyleSheet.create({
    onlineDot: { width: 8, height: 8, marginRight: -4, borderRadius: RADII.capsule, backgroundColor: COLORS.success },
    status: { maxWidth: '42%' },
});
