import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { COLORS } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import TvChip from '../components/TvChip';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import StarFlight from './StarFlight';

const DIGIT_WIDTH = 16;
// The column's padding and the three counters with the word "today", before any digit.
const FIXED_WIDTH_BY_DENSITY = { compact: 258, regular: 300 };

export default function MemberCounters({ member, starsToday, density, columnWidth, starFlightRef }) {
    const digitCount = [starsToday, member.star_balance, member.current_streak].join('').length;
    const hasRoomForWord =
        density === 'wide' || FIXED_WIDTH_BY_DENSITY[density] + digitCount * DIGIT_WIDTH <= columnWidth;
    const chipStyle = density === 'compact' && styles.compactChip;
    const emojiSize = scaleLength(density === 'compact' ? 26 : 30);

    return (
        <View style={[styles.counters, density === 'wide' && styles.wideCounters]}>
            <TvChip accessible aria-label={`${formatCount(starsToday, 'star')} today`} style={chipStyle}>
                <TvText variant="label" color={COLORS.star}>
                    {hasRoomForWord ? `+${starsToday} today` : `+${starsToday}`}
                </TvText>
            </TvChip>
            <TvChip accessible aria-label={`${formatCount(member.star_balance, 'star')} saved`} style={chipStyle}>
                <EmojiImage emoji="⭐" size={emojiSize} />
                <TvText variant="label">{member.star_balance}</TvText>
                <StarFlight ref={starFlightRef} />
            </TvChip>
            <TvChip accessible aria-label={`${member.current_streak}-day streak`} style={chipStyle}>
                <EmojiImage emoji="🔥" size={emojiSize} />
                <TvText variant="label">{member.current_streak}</TvText>
            </TvChip>
        </View>
    );
}

const styles = StyleSheet.create({
    counters: { flexDirection: 'row', justifyContent: 'space-between', gap: scaleLength(4) },
    wideCounters: { gap: scaleLength(12) },
    compactChip: { gap: scaleLength(3), paddingHorizontal: scaleLength(10) },
});
