import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { COLORS } from '../../constants/theme';
import { scaleLength } from '../scale';
import TvText from './TvText';

const LAYOUT_BY_SIZE = {
    small: { emojiSize: 76, titleVariant: 'bodyStrong', detailVariant: 'caption', gap: 8 },
    medium: { emojiSize: 150, titleVariant: 'title', detailVariant: 'body', gap: 16 },
    large: { emojiSize: 220, titleVariant: 'display', detailVariant: 'lead', gap: 24 },
};

/** A picture, a title and an optional `detail`, centered in the available space. */
export default function TvMessage({ size, emoji, title, titleColor, detail, children }) {
    const { emojiSize, titleVariant, detailVariant, gap } = LAYOUT_BY_SIZE[size];
    return (
        <View style={[styles.message, { gap: scaleLength(gap) }]}>
            <EmojiImage emoji={emoji} size={scaleLength(emojiSize)} />
            <TvText variant={titleVariant} color={titleColor} style={styles.text}>
                {title}
            </TvText>
            {detail && (
                <TvText variant={detailVariant} color={COLORS.textSecondary} style={styles.text}>
                    {detail}
                </TvText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    message: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    text: { maxWidth: scaleLength(1180), textAlign: 'center' },
});
