import { Text } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';

// Titles start large, and at twice their size one word no longer fits on a line.
const MAX_TITLE_FONT_SCALE = 1.4;
const SECONDARY_VARIANTS = new Set(['detail', 'caption', 'section']);

/** `variant` is a key of TYPOGRAPHY. The variants detail, caption and section default to the secondary color. */
export default function ThemedText({ variant = 'body', color, align = 'left', style, ...textProps }) {
    const defaultColor = SECONDARY_VARIANTS.has(variant) ? COLORS.textSecondary : COLORS.text;
    return (
        <Text
            maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
            style={[TYPOGRAPHY[variant], { color: color ?? defaultColor, textAlign: align, flexShrink: 1 }, style]}
            {...textProps}
        />
    );
}
