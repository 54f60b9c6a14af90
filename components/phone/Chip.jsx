import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import EmojiImage from '../EmojiImage';
import Icon from '../Icon';
import Choice from './Choice';
import ThemedText from './ThemedText';

/** A capsule to press. It is a button, or a radio or checkbox (`role`) when `isSelected` is given. */
export default function Chip({ label, emoji, icon, color = COLORS.accentText, isSelected, role = 'radio', ...props }) {
    const { accent, tint } = getColorPalette(color);
    return (
        <Choice
            role={isSelected === undefined ? 'button' : role}
            label={label}
            isSelected={isSelected}
            style={[styles.chip, isSelected && { backgroundColor: tint, borderColor: accent }]}
            {...props}
        >
            {emoji && <EmojiImage emoji={emoji} size={24} />}
            {icon && <Icon name={icon} size={16} color={accent} />}
            <ThemedText variant="label" numberOfLines={1}>
                {label}
            </ThemedText>
        </Choice>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minWidth: SIZES.touchTarget,
        maxWidth: '100%',
        minHeight: SIZES.touchTarget,
        paddingHorizontal: SPACING.md,
        borderWidth: 1.5,
        borderColor: COLORS.transparent,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.glass,
    },
});
