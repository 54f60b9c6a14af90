import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { COLORS } from '../../constants/theme';
import { DAYS_PER_WEEK } from '../../constants/time';
import { formatRelativeDate } from '../../utils/formatTime';
import { countDaysBetween } from '../../utils/localTime';
import { BLOCKS } from '../../utils/schedule';
import TvMessage from '../components/TvMessage';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

const MAX_PICTURE_COUNT = 4;

function formatBlockTime({ date, block }, today) {
    if (date === today) return `This ${block}`;
    const isWithinWeek = countDaysBetween(today, date) < DAYS_PER_WEEK;
    return `${formatRelativeDate(date, today, isWithinWeek ? 'EEEE' : 'EEE d MMM,')} ${block}`;
}

function describeDay({ isRestDay, items, nextDueBlock }, block) {
    if (isRestDay) return { emoji: '🏖️', title: 'Rest day', detail: 'Your streak is safe' };
    const earlierBlocks = BLOCKS.slice(0, BLOCKS.indexOf(block));
    const earlierItems = items.filter((item) => !item.completion && earlierBlocks.includes(item.task.block));
    if (earlierItems.length > 0) {
        return { emoji: '⏳', title: `${earlierItems.length} left from earlier`, detail: 'Choose “Show all”' };
    }
    if (items.length > 0) return { emoji: '🎈', title: 'Free time', detail: `Nothing this ${block}` };
    if (nextDueBlock) return { emoji: '🎈', title: 'Free time', detail: 'Nothing today' };
    return { emoji: '✨', title: 'Nothing planned', detail: 'Add a routine from your phone' };
}

/** Explains why a member has no task to show, and what comes next. */
export default function NothingDue({ memberDay, date, block, size }) {
    const { nextDueBlock } = memberDay;
    return (
        <TvMessage size={size} {...describeDay(memberDay, block)}>
            {nextDueBlock && (
                <View style={styles.next}>
                    <TvText variant="section" color={COLORS.textSecondary}>
                        Next
                    </TvText>
                    <TvText variant="label" style={styles.nextTitle}>
                        {formatBlockTime(nextDueBlock, date)}
                    </TvText>
                    <View style={styles.pictures}>
                        {nextDueBlock.tasks.slice(0, MAX_PICTURE_COUNT).map((task) => (
                            <EmojiImage key={task.id} emoji={task.icon} size={scaleLength(52)} />
                        ))}
                    </View>
                </View>
            )}
        </TvMessage>
    );
}

const styles = StyleSheet.create({
    next: {
        alignItems: 'center',
        gap: scaleLength(4),
        marginTop: scaleLength(28),
        padding: scaleLength(20),
        borderRadius: scaleLength(24),
        backgroundColor: COLORS.glass,
    },
    nextTitle: { textAlign: 'center' },
    pictures: { flexDirection: 'row', gap: scaleLength(10), marginTop: scaleLength(10) },
});
