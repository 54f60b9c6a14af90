import { StyleSheet, View } from 'react-native';

import MemberAvatar from '../../components/MemberAvatar';
import { COLORS } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import Focusable from '../components/Focusable';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

export const AVATAR_ITEM_ID = 'avatar';
export const MEMBER_BUTTON_HEIGHT = 116;

// `maxTitleLength` is the number of characters that fit one line in the title variant.
const LAYOUT_BY_DENSITY = {
    narrow: { avatarSize: 88, maxTitleLength: 0, smallVariant: 'caption' },
    compact: { avatarSize: 88, maxTitleLength: 6, smallVariant: 'label' },
    regular: { avatarSize: 104, maxTitleLength: 9, smallVariant: 'bodyStrong' },
    wide: { avatarSize: 104, maxTitleLength: 14, smallVariant: 'bodyStrong' },
};

/** A member's avatar and name, which open their week. */
export default function MemberButton({ member, progress, caption, density, isFocused, onPress }) {
    const { avatarSize, maxTitleLength, smallVariant } = LAYOUT_BY_DENSITY[density];
    const isNarrow = density === 'narrow';
    const fitsTitle = member.name.length <= maxTitleLength;
    const wouldSplitWord = isNarrow && !member.name.includes(' ');

    return (
        <Focusable
            aria-label={`${member.name}’s week`}
            accessibilityHint={caption}
            isFocused={isFocused}
            ringColor={getColorPalette(member.color).accent}
            onPress={onPress}
            style={[styles.button, isNarrow ? styles.stacked : styles.inline]}
        >
            <MemberAvatar member={member} size={scaleLength(avatarSize)} progress={progress} />
            <View style={isNarrow ? styles.stackedText : styles.inlineText}>
                <TvText
                    variant={fitsTitle ? 'title' : smallVariant}
                    color={isFocused ? COLORS.textOnLight : COLORS.text}
                    numberOfLines={fitsTitle || wouldSplitWord ? 1 : 2}
                    style={isNarrow && styles.centeredName}
                >
                    {member.name}
                </TvText>
                {caption && (
                    <TvText variant="caption" color={isFocused ? COLORS.textOnLight : COLORS.textSecondary}>
                        {caption}
                    </TvText>
                )}
            </View>
        </Focusable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', borderRadius: scaleLength(24) },
    inline: {
        flexDirection: 'row',
        gap: scaleLength(14),
        height: scaleLength(MEMBER_BUTTON_HEIGHT),
        paddingHorizontal: scaleLength(6),
    },
    stacked: { gap: scaleLength(8), paddingVertical: scaleLength(14) },
    inlineText: { flex: 1 },
    stackedText: { alignSelf: 'stretch' },
    centeredName: { textAlign: 'center' },
});
