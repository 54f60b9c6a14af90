import { getColorPalette } from '../utils/color';
import EmojiImage from './EmojiImage';
import ProgressRing from './ProgressRing';

const EMOJI_SIZE_RATIO = 0.6;

/** A member's emoji in a ring of their color. With `progress` (0 to 1) the ring shows that fraction. */
export default function MemberAvatar({ member, size, progress }) {
    const { accent, tint } = getColorPalette(member.color);
    const strokeWidth = progress === undefined ? size / 24 : size / 12;
    return (
        <ProgressRing size={size} progress={progress ?? 1} color={accent} fill={tint} strokeWidth={strokeWidth}>
            <EmojiImage emoji={member.avatar} size={size * EMOJI_SIZE_RATIO} />
        </ProgressRing>
    );
}
