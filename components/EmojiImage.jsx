import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COLORS } from '../constants/theme';
import { findEmoji } from '../utils/emoji';

const GLYPH_SIZE_RATIO = 0.78;

/** A decorative emoji: the catalogue's image, or the system glyph for a character outside the catalogue. */
function EmojiImage({ emoji, size, style }) {
    const entry = findEmoji(emoji);
    return (
        <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
            {entry ? (
                <Image source={entry.image} alt="" contentFit="contain" style={StyleSheet.absoluteFill} />
            ) : (
                <Text allowFontScaling={false} style={[styles.glyph, { fontSize: size * GLYPH_SIZE_RATIO }]}>
                    {emoji}
                </Text>
            )}
        </View>
    );
}

export default memo(EmojiImage);

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    glyph: { color: COLORS.text, includeFontPadding: false },
});
