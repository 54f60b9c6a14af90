import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import { COLORS } from '../../constants/theme';
import { applyOpacity } from '../../utils/color';
import { formatCount } from '../../utils/formatCount';
import TvChip from '../components/TvChip';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import { useDeliveryStatus } from './useCompletionQueue';

export default function OfflineBadge() {
    const { isOffline, unsentCount } = useDeliveryStatus();
    if (!isOffline) return null;
    return (
        <TvChip role="status" aria-live="polite" style={styles.badge}>
            <Icon name="wifi-off" size={scaleLength(24)} color={COLORS.warning} />
            <TvText variant="label" color={COLORS.warning}>
                Offline
            </TvText>
            {unsentCount > 0 && (
                <TvText variant="caption" color={COLORS.warning}>
                    {formatCount(unsentCount, 'tick')} waiting
                </TvText>
            )}
        </TvChip>
    );
}

const styles = StyleSheet.create({
    badge: {
        height: scaleLength(44),
        gap: scaleLength(12),
        paddingHorizontal: scaleLength(20),
        backgroundColor: applyOpacity(COLORS.warning, 0.16),
    },
});
