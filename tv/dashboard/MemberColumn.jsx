import { useCallback, useDeferredValue, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { getColorPalette } from '../../utils/color';
import TvCard from '../components/TvCard';
import { scaleLength } from '../scale';
import GoalProgress, { GOAL_HEIGHT } from '../tasks/GoalProgress';
import { memoByValue } from '../tasks/memoByValue';
import NothingDue from '../tasks/NothingDue';
import { BLOCK_DISPLAY } from '../tasks/taskItems';
import TaskList from '../tasks/TaskList';
import ColumnHeader, { getHeaderHeight } from './ColumnHeader';
import { COLUMN_GAP } from './dashboardLayout';
import { AVATAR_ITEM_ID } from './MemberButton';

const PADDING = 18;
// The padding holds the growth of the focused row, which is proportional to its width.
const SIDE_PADDING_BY_DENSITY = { compact: 14, regular: 20, wide: 36 };

function MemberColumn({ column, date, block, isShowingAll, layout, focusedItemId, onOpenMember, onToggleTask }) {
    const { memberDay, visibleItems } = column;
    const { member, goal } = memberDay;
    const { density, columnWidth, columnHeight } = layout;
    const palette = getColorPalette(member.color);
    const starFlightRef = useRef(null);
    // The pressed row paints first. The counters and the goal follow in the next frame.
    const deferredColumn = useDeferredValue(column);

    const memberId = member.id;
    const handleTaskPress = useCallback(
        (item, rowView) => starFlightRef.current.launchStars(rowView, onToggleTask(memberId, item)),
        [memberId, onToggleTask],
    );

    const hasTasks = visibleItems.length > 0;
    const isWide = density === 'wide';
    const listHeight = columnHeight - 2 * PADDING - getHeaderHeight(density) - (goal ? GOAL_HEIGHT : 0);

    return (
        <TvCard
            role="group"
            aria-label={member.name}
            tintColor={palette.accent}
            style={[styles.column, { paddingHorizontal: scaleLength(SIDE_PADDING_BY_DENSITY[density]) }]}
        >
            <ColumnHeader
                column={deferredColumn}
                density={density}
                columnWidth={columnWidth}
                isFocused={focusedItemId === AVATAR_ITEM_ID}
                starFlightRef={starFlightRef}
                onOpenMember={onOpenMember}
            />
            <View style={styles.fill}>
                {hasTasks ? (
                    <TaskList
                        items={visibleItems}
                        height={listHeight}
                        focusedItemId={focusedItemId}
                        hasBlockLabels={isShowingAll}
                        doneTitle={isShowingAll ? 'All done!' : `${BLOCK_DISPLAY[block].label} done!`}
                        palette={palette}
                        density={density}
                        onPress={handleTaskPress}
                    />
                ) : (
                    <NothingDue memberDay={memberDay} date={date} block={block} size={isWide ? 'medium' : 'small'} />
                )}
            </View>
            {goal && <GoalProgress goal={goal} starBalance={deferredColumn.memberDay.member.star_balance} />}
        </TvCard>
    );
}

export default memoByValue(MemberColumn);

const styles = StyleSheet.create({
    column: { flex: 1, marginRight: scaleLength(COLUMN_GAP), paddingVertical: scaleLength(PADDING) },
    fill: { flex: 1 },
});
