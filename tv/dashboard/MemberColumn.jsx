import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { getColorPalette } from '../../utils/color';
import TvCard from '../components/TvCard';
import { scaleLength } from '../scale';
import GoalProgress, { GOAL_HEIGHT } from '../tasks/GoalProgress';
import MemberCounters from '../tasks/MemberCounters';
import { memoByValue } from '../tasks/memoByValue';
import NothingDue from '../tasks/NothingDue';
import { BLOCK_DISPLAY, countDoneItems, formatProgress } from '../tasks/taskItems';
import TaskList from '../tasks/TaskList';
import { COLUMN_GAP } from './dashboardLayout';
import MemberButton, { AVATAR_ITEM_ID, MEMBER_BUTTON_HEIGHT } from './MemberButton';

const PADDING = 18;
// The padding holds the growth of the focused row, which is proportional to its width.
const SIDE_PADDING_BY_DENSITY = { compact: 14, regular: 20, wide: 36 };
const HEADER_MARGIN = 16;
const STACKED_HEADER_HEIGHT = MEMBER_BUTTON_HEIGHT + 58;

function MemberColumn({ column, date, block, isShowingAll, layout, focusedItemId, onOpenMember, onToggleTask }) {
    const { memberDay, visibleItems } = column;
    const { member, starsToday, goal } = memberDay;
    const { density, columnHeight } = layout;
    const palette = getColorPalette(member.color);
    const starFlightRef = useRef(null);

    const memberId = member.id;
    const handleTaskPress = useCallback(
        (item, rowView) => starFlightRef.current.launchStars(rowView, onToggleTask(memberId, item)),
        [memberId, onToggleTask],
    );

    const hasTasks = visibleItems.length > 0;
    const isWide = density === 'wide';
    const headerHeight = isWide ? MEMBER_BUTTON_HEIGHT : STACKED_HEADER_HEIGHT;
    const listHeight = columnHeight - 2 * PADDING - headerHeight - HEADER_MARGIN - (goal ? GOAL_HEIGHT : 0);

    return (
        <TvCard
            role="group"
            aria-label={member.name}
            tintColor={palette.accent}
            style={[styles.column, { paddingHorizontal: scaleLength(SIDE_PADDING_BY_DENSITY[density]) }]}
        >
            <View style={[styles.header, isWide && styles.wideHeader, { height: scaleLength(headerHeight) }]}>
                <View style={isWide && styles.fill}>
                    <MemberButton
                        member={member}
                        progress={hasTasks ? countDoneItems(visibleItems) / visibleItems.length : undefined}
                        caption={hasTasks ? formatProgress(visibleItems) : undefined}
                        density={density}
                        isFocused={focusedItemId === AVATAR_ITEM_ID}
                        onPress={() => onOpenMember(memberId)}
                    />
                </View>
                <MemberCounters
                    member={member}
                    starsToday={starsToday}
                    density={density}
                    starFlightRef={starFlightRef}
                />
            </View>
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
            {goal && <GoalProgress goal={goal} starBalance={member.star_balance} />}
        </TvCard>
    );
}

export default memoByValue(MemberColumn);

const styles = StyleSheet.create({
    column: { flex: 1, marginRight: scaleLength(COLUMN_GAP), paddingVertical: scaleLength(PADDING) },
    // The header is above the rows so that the stars fly over them.
    header: { justifyContent: 'space-between', marginBottom: scaleLength(HEADER_MARGIN), zIndex: 1 },
    wideHeader: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(28) },
    fill: { flex: 1 },
});
