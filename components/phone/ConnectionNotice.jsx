import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getColorPalette } from '../../utils/color';
import Icon from '../Icon';
import ThemedText from './ThemedText';

export default function ConnectionNotice() {
    if (!useIsOffline()) return null;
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
        marginTop: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderRadius: RADII.capsule,
        backgroundColor: getColorPalette(COLORS.warning).tint,
    },
});
