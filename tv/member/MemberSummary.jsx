import { StyleSheet, View } from 'react-native';

import MemberAvatar from '../../components/MemberAvatar';
import { COLORS } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import { formatCount } from '../../utils/formatCount';
import TvCard from '../components/TvCard';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import GoalProgress from '../tasks/GoalProgress';
import MemberCounters from '../tasks/MemberCounters';
import { countDoneItems } from '../tasks/taskItems';
import RecentDays from './RecentDays';

export const SUMMARY_HEIGHT = 216;
const MAX_TITLE_LENGTH = 15;

export default function MemberSummary({ memberDay, date, starFlightRef }) {
    const { member, items, starsToday, goal } = memberDay;
    const palette = getColorPalette(member.color);
    const isNameLong = member.name.length > MAX_TITLE_LENGTH;
    const progress = items.length > 0 ? countDoneItems(items) / items.length : undefined;

    return (
        <TvCard tintColor={palette.accent} style={styles.summary}>
            <MemberAvatar member={member} size={scaleLength(156)} progress={progress} />
            <View style={styles.identity}>
                <View style={styles.name}>
                    <TvText
                        role="heading"
                        variant={isNameLong ? 'bodyStrong' : 'title'}
                        numberOfLines={isNameLong ? 2 : 1}
                    >
                        {member.name}
                    </TvText>
                    <TvText variant="caption" color={COLORS.textSecondary}>
                        Best streak: {formatCount(member.best_streak, 'day')}
                    </TvText>
                </View>
                <MemberCounters member={member} starsToday={starsToday} density="wide" starFlightRef={starFlightRef} />
            </View>
            {goal && (
                <View style={[styles.section, styles.goal]}>
                    <TvText variant="section" color={COLORS.textSecondary}>
                        Saving for
                    </TvText>
                    <GoalProgress goal={goal} starBalance={member.star_balance} />
                    <TvText variant="caption" color={COLORS.textSecondary}>
                        {member.star_balance < goal.cost
                            ? `${formatCount(goal.cost - member.star_balance, 'star')} to go`
                            : 'Ask a grown-up for your reward'}
                    </TvText>
                </View>
            )}
            <View style={styles.section}>
                <TvText variant="section" color={COLORS.textSecondary}>
                    Last 7 days
                </TvText>
                <RecentDays records={member.recent_days} today={date} palette={palette} />
            </View>
        </TvCard>
    );
}

const styles = StyleSheet.create({
    // The card is above the task lists so that the stars fly over them.
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: scaleLength(28),
        height: scaleLength(SUMMARY_HEIGHT),
        paddingHorizontal: scaleLength(30),
        zIndex: 1,
    },
    identity: { flex: 1, alignItems: 'flex-start', gap: scaleLength(16) },
    name: { alignSelf: 'stretch' },
    section: { justifyContent: 'space-between', height: scaleLength(156) },
    goal: { width: scaleLength(360), marginRight: scaleLength(28) },
});
