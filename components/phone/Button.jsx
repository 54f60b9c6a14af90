import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { applyOpacity } from '../../utils/color';
import AccentFill from '../AccentFill';
import Icon from '../Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

const TEXT_COLOR_BY_VARIANT = {
    primary: COLORS.white,
    secondary: COLORS.text,
    destructive: COLORS.error,
    text: COLORS.accentText,
};

/** `variant` is primary, secondary, destructive or text. While `isLoading`, presses are ignored. */
export default function Button({ label, onPress, variant = 'primary', icon, isCompact, isLoading, style, ...props }) {
    const color = TEXT_COLOR_BY_VARIANT[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            onPress={() => !isLoading && onPress()}
            style={[styles.button, styles[variant], isCompact && styles.compact, style]}
            {...props}
        >
            {variant === 'primary' && <AccentFill />}
            {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
            <ThemedText variant={isCompact ? 'label' : 'bodyStrong'} color={color} align="center">
                {label}
            </ThemedText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        minHeight: SIZES.button,
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.capsule,
        overflow: 'hidden',
    },
    compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
    secondary: { backgroundColor: COLORS.glass, borderWidth: 1, borderColor: COLORS.border },
    destructive: { backgroundColor: applyOpacity(COLORS.error, 0.12) },
    text: { minHeight: SIZES.touchTarget },
});
