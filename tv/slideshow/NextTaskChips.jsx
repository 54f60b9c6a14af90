import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import Icon from '../../components/Icon';
import MemberAvatar from '../../components/MemberAvatar';
import { COLORS, RADII } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { applyOpacity } from '../../utils/color';
import { findActiveCompletion, getBlockAt, getDueTasks } from '../../utils/schedule';
import { useQueuedSnapshot } from '../completion-queue/useQueuedSnapshot';
import { scaleLength } from '../scale';

// More chips than this are drawn smaller, so that those of 20 children still fit on the screen.
const MAX_FULL_SIZE_CHIPS = 8;

/** Returns `{ member, task, progress }` for each child with an open task in `block`. */
function getNextTasks(snapshot, date, block) {
    const children = snapshot.members.filter((member) => member.role === 'child');
    return children.flatMap((member) => {
        const tasks = getDueTasks(snapshot, member.id, date).filter((task) => task.block === block);
        const openTasks = tasks.filter((task) => !findActiveCompletion(snapshot.completions, task.id, date));
        if (openTasks.length === 0) return [];
        return [{ member, task: openTasks[0], progress: 1 - openTasks.length / tasks.length }];
    });
}

export default function NextTaskChips({ style }) {
    const snapshot = useQueuedSnapshot();
    const { date, block } = useHouseholdTime((time) => ({ date: time.date, block: getBlockAt(time.minuteOfDay) }));
    const nextTasks = getNextTasks(snapshot, date, block);
    const avatarSize = scaleLength(nextTasks.length > MAX_FULL_SIZE_CHIPS ? 44 : 88);

    return (
        <View style={[styles.list, style]}>
            {nextTasks.map(({ member, task, progress }) => (
                <View
                    key={member.id}
                    accessible
                    aria-label={`Next for ${member.name}: ${task.title}`}
                    style={styles.chip}
                >
                    <MemberAvatar member={member} size={avatarSize} progress={progress} />
                    <Icon name="chevron-right" size={avatarSize * 0.32} color={COLORS.textSecondary} />
                    <EmojiImage emoji={task.icon} size={avatarSize * 0.73} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: scaleLength(24), rowGap: scaleLength(14) },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: scaleLength(12),
        padding: scaleLength(12),
        paddingRight: scaleLength(22),
        borderRadius: RADII.capsule,
        backgroundColor: applyOpacity(COLORS.surfaceRaised, 0.85),
    },
});
