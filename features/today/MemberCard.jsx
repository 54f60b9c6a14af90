import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Icon from '../../components/Icon';
import MemberAvatar from '../../components/MemberAvatar';
import Card from '../../components/phone/Card';
import StatPill from '../../components/phone/StatPill';
import ThemedText from '../../components/phone/ThemedText';
import Touchable from '../../components/phone/Touchable';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToast } from '../../hooks/useOverlay';
import { playSelectionHaptic } from '../../services/haptics';
import { getColorPalette } from '../../utils/color';
import { formatCount } from '../../utils/formatCount';
import { formatProgress, getMemberProgress, isTaskDone } from '../stars/memberProgress';
import StarPill from '../stars/StarPill';
import { useCompletionActions } from '../stars/useCompletionMutations';

// Below this window width, in units of the text size, the counters are stacked to leave room for the name.
const MIN_INLINE_COUNTERS_WIDTH = 385;

export default function MemberCard({ member, snapshot, today, block }) {
    const { width, fontScale } = useWindowDimensions();
    const isLargeText = useIsLargeText();
    const { showToast } = useToast();
    const { completeTasks, undoCompletions } = useCompletionActions();
    const { accent } = getColorPalette(member.color);
    const progress = getMemberProgress(snapshot, member.id, today);
    const openTasks = progress.tasks.filter((task) => task.block === block && !isTaskDone(task));
    const progressLabel = formatProgress(progress);
    const streakLabel = `${member.current_streak}-day streak`;

    function handleCompleteBlock() {
        playSelectionHaptic();
        completeTasks({
            tasks: openTasks,
            memberId: member.id,
            date: today,
            onSuccess: (completionIds) =>
                showToast(`${member.name}’s ${block} is done`, {
                    actionLabel: 'Undo',
                    onAction: () => undoCompletions(completionIds),
                }),
        });
    }

    return (
        <Card tintColor={accent} isPadded={false}>
            <Touchable
                aria-label={[member.name, progressLabel, formatCount(member.star_balance, 'star'), streakLabel].join(
                    ', ',
                )}
                onPress={() => router.push(`/member/${member.id}`)}
                style={[styles.summary, isLargeText && styles.wrapping]}
            >
                <MemberAvatar member={member} size={58} progress={progress.fraction} />
                <View style={styles.labels}>
                    <ThemedText variant="cardTitle" numberOfLines={2}>
                        {member.name}
                    </ThemedText>
                    <ThemedText variant="detail">{progressLabel}</ThemedText>
                </View>
                <View
                    style={[
                        styles.counters,
                        width / fontScale >= MIN_INLINE_COUNTERS_WIDTH && styles.inline,
                        isLargeText && styles.ownRow,
                    ]}
                >
                    <StarPill starCount={member.star_balance} />
                    <StatPill emoji="🔥" value={member.current_streak} label={streakLabel} />
                </View>
            </Touchable>
            {openTasks.length > 0 && (
                <Touchable
                    aria-label={`Mark ${block} done for ${member.name}`}
                    onPress={handleCompleteBlock}
                    style={styles.action}
                >
                    <Icon name="check-circle" size={16} color={accent} />
                    <ThemedText variant="label" color={accent} style={styles.labels}>
                        Mark {block} done
                    </ThemedText>
                    <ThemedText variant="caption">{openTasks.length} left</ThemedText>
                </Touchable>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
    labels: { flex: 1 },
    counters: { gap: SPACING.xs },
    inline: { flexDirection: 'row' },
    wrapping: { flexWrap: 'wrap' },
    ownRow: { flexDirection: 'row', width: '100%' },
    action: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: SIZES.touchTarget,
        paddingVertical: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        borderTopWidth: 1,
        borderTopColor: COLORS.border,
    },
});
