import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { applyOpacity, getColorPalette } from '../../utils/color';
import Icon from '../Icon';
import ThemedText from './ThemedText';
import { TONES } from './tones';
import Touchable from './Touchable';

/** An inline notice. `tone` is info, success, warning or error. */
export default function Banner({ message, tone = 'info', icon = TONES[tone].icon, actionLabel, onAction, style }) {
    const { accent, tint } = getColorPalette(TONES[tone].color);
    const isLargeText = useIsLargeText();
    return (
        <View
            style={[
                styles.banner,
                isLargeText && styles.wrapping,
                { backgroundColor: tint, borderColor: applyOpacity(accent, 0.35) },
                style,
            ]}
        >
            <Icon name={icon} size={18} color={accent} />
            <ThemedText role={tone === 'error' ? 'alert' : undefined} aria-live="polite" style={styles.message}>
                {message}
            </ThemedText>
            {Boolean(actionLabel) && (
                <Touchable
                    onPress={() => onAction()}
                    style={[styles.action, isLargeText ? styles.actionBelow : styles.actionBeside]}
                >
                    <ThemedText variant="label" color={accent}>
                        {actionLabel}
                    </ThemedText>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: SPACING.lg,
        borderWidth: 1,
        borderRadius: RADII.card,
    },
    wrapping: { flexWrap: 'wrap', rowGap: 0 },
    message: { flex: 1, paddingVertical: SPACING.md, fontSize: 14, lineHeight: 19 },
    action: {
        alignItems: 'flex-end',
        justifyContent: 'center',
        minWidth: SIZES.touchTarget,
        minHeight: SIZES.touchTarget,
    },
    actionBeside: { maxWidth: '45%' },
    actionBelow: { width: '100%' },
});
