import { StyleSheet, Text } from 'react-native';

import { COLORS, FONTS } from '../../constants/theme';
import { scaleLength } from '../scale';

function createVariant(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
    return {
        fontFamily,
        // A right-to-left name would otherwise leave its label behind.
        textAlign: 'left',
        fontSize: scaleLength(fontSize),
        lineHeight: scaleLength(lineHeight),
        letterSpacing: scaleLength(letterSpacing),
    };
}

/** Text on the TV canvas. The system font scale is ignored, because no variant is under 24 and nothing scrolls freely. */
export default function TvText({ variant = 'body', color = COLORS.text, style, ...props }) {
    return <Text allowFontScaling={false} style={[styles[variant], { color }, style]} {...props} />;
}

const styles = StyleSheet.create({
    clock: createVariant(FONTS.bold, 116, 124, -4),
    display: createVariant(FONTS.bold, 82, 90, -2.5),
    title: createVariant(FONTS.bold, 44, 52, -0.8),
    headline: createVariant(FONTS.semibold, 36, 44, -0.3),
    lead: createVariant(FONTS.regular, 33, 44),
    bodyStrong: createVariant(FONTS.semibold, 30, 35),
    body: createVariant(FONTS.regular, 28, 36),
    label: createVariant(FONTS.semibold, 26, 31),
    caption: createVariant(FONTS.regular, 24, 31),
    section: { ...createVariant(FONTS.semibold, 24, 31, 2), textTransform: 'uppercase' },
});
