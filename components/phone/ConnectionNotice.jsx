import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSnapshot } from '../../hooks/useSnapshot';
import { getColorPalette } from '../../utils/color';
import Icon from '../Icon';
import ThemedText from './ThemedText';

/** Shows over a household's snapshot, whose sync retries by itself. Any other screen reports its own failed request. */
export default function ConnectionNotice() {
    const isOffline = useIsOffline();
    const hasSnapshot = useSnapshot() !== undefined;
    if (!isOffline || !hasSnapshot) return null;
    return (
        <View accessible role="status" aria-live="polite" style={styles.notice}>
            <Icon name="wifi-off" size={13} color={COLORS.warning} />
            <ThemedText variant="caption" color={COLORS.warning}>
                Offline. Trying to reconnect…
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: 6,
        marginVertical: SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.capsule,
        backgroundColor: getColorPalette(COLORS.warning).tint,
    },
});
