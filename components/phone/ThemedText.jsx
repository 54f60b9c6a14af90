import { Text } from 'react-native';

import { COLORS, MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';

const TITLE_VARIANTS = new Set(['title', 'headline']);
const SECONDARY_VARIANTS = new Set(['detail', 'caption', 'section']);

/** `variant` is a key of TYPOGRAPHY. The variants detail, caption and section default to the secondary color. */
export default function ThemedText({ variant = 'body', color, align = 'left', style, ...textProps }) {
    const defaultColor = SECONDARY_VARIANTS.has(variant) ? COLORS.textSecondary : COLORS.text;
    return (
        <Text
            maxFontSizeMultiplier={TITLE_VARIANTS.has(variant) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
            style={[TYPOGRAPHY[variant], { color: color ?? defaultColor, textAlign: align, flexShrink: 1 }, style]}
            {...textProps}
        />
    );
}
