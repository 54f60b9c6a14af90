import { memo, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AgendaPanel from '../agenda/AgendaPanel';
import ScrollWindow from '../components/ScrollWindow';
import TvCard from '../components/TvCard';
import TvMessage from '../components/TvMessage';
import { TOP_CONTROL_ID } from '../remote/focusGrid';
import { useFocusGrid } from '../remote/useFocusGrid';
import { scaleLength } from '../scale';
import { filterItemsByBlock, isItemOpen } from '../tasks/taskItems';
import BlockSwitch from './BlockSwitch';
import { COLUMN_GAP, getDashboardLayout, NARROW_COLUMN_WIDTH } from './dashboardLayout';
import { AVATAR_ITEM_ID } from './MemberButton';
import MemberColumn from './MemberColumn';
import NarrowColumn from './NarrowColumn';
import TopBarLayout from './TopBarLayout';

const MemoizedAgenda = memo(AgendaPanel);

function buildColumn(memberDay, block, isShowingAll) {
    const visibleItems = isShowingAll ? memberDay.items : filterItemsByBlock(memberDay.items, block);
    return {
        id: memberDay.member.id,
        itemIds: [AVATAR_ITEM_ID, ...visibleItems.map((item) => item.id)],
        openTaskId: visibleItems.find(isItemOpen)?.id,
        isNarrow: memberDay.member.role === 'parent' && memberDay.items.length === 0,
        memberDay,
        visibleItems,
    };
}

/** "Show all" lasts until the block changes, so that the next block starts with its own tasks. */
function useShowAll(period) {
    const [showAllPeriod, setShowAllPeriod] = useState(null);
    const toggleShowAll = useCallback(
        () => setShowAllPeriod((current) => (current === period ? null : period)),
        [period],
    );
    return [showAllPeriod === period, toggleShowAll];
}

/** The member columns and the agenda. It stays mounted while it is not `isActive`, and so keeps its focus. */
export default function TvDashboardScreen({ date, block, memberDays, isActive, onOpenMember, onToggleTask }) {
    const period = `${date} ${block}`;
    const [isShowingAll, toggleShowAll] = useShowAll(period);
    const columns = memberDays.map((memberDay) => buildColumn(memberDay, block, isShowingAll));
    const [focus, setFocus] = useFocusGrid({ columns, isEnabled: isActive });
    // A new block moves the focus to its column's first open task, from an avatar too.
    const [focusedPeriod, setFocusedPeriod] = useState(period);
    if (period !== focusedPeriod) {
        setFocusedPeriod(period);
        setFocus((previous) => previous && { columnId: previous.columnId, itemId: null });
    }
    const focusedItemId = isActive ? focus.itemId : null;
    // At start-up the tasks paint first, and the agenda follows.
    const isAgendaMounted = useDeferredValue(true, false);

    const handleOpenMember = useCallback(
        (memberId) => {
            setFocus({ columnId: memberId, itemId: AVATAR_ITEM_ID });
            onOpenMember(memberId);
        },
        [setFocus, onOpenMember],
    );
    const handleToggleTask = useCallback(
        (memberId, item) => {
            setFocus({ columnId: memberId, itemId: item.id });
            return onToggleTask(memberId, item);
        },
        [setFocus, onToggleTask],
    );

    const narrowColumnCount = columns.filter((column) => column.isNarrow).length;
    const layout = getDashboardLayout({ fullColumnCount: columns.length - narrowColumnCount, narrowColumnCount });

    function renderColumn(column) {
        const focusedColumnItemId = column.id === focus.columnId ? focusedItemId : null;
        return column.isNarrow ? (
            <NarrowColumn
                member={column.memberDay.member}
                isRestDay={column.memberDay.isRestDay}
                isFocused={focusedColumnItemId === AVATAR_ITEM_ID}
                onOpenMember={handleOpenMember}
            />
        ) : (
            <MemberColumn
                column={column}
                date={date}
                block={block}
                isShowingAll={isShowingAll}
                layout={layout}
                focusedItemId={focusedColumnItemId}
                onOpenMember={handleOpenMember}
                onToggleTask={handleToggleTask}
            />
        );
    }

    const blockSwitch = (
        <BlockSwitch
            block={block}
            isShowingAll={isShowingAll}
            isFocused={focusedItemId === TOP_CONTROL_ID}
            onToggle={toggleShowAll}
        />
    );

    return (
        <TopBarLayout topControl={blockSwitch} isHidden={!isActive}>
            <View style={styles.columns}>
                {columns.length > 0 && (
                    <ScrollWindow
                        isHorizontal
                        items={columns}
                        sizes={columns.map(
                            (column) => (column.isNarrow ? NARROW_COLUMN_WIDTH : layout.columnWidth) + COLUMN_GAP,
                        )}
                        viewportSize={layout.viewportWidth}
                        focusedIndex={columns.findIndex((column) => column.id === focus.columnId)}
                        renderItem={renderColumn}
                    />
                )}
                {layout.hasRoomForSetupHint && (
                    <TvCard
                        style={[
                            styles.setupHint,
                            { left: scaleLength(narrowColumnCount * (NARROW_COLUMN_WIDTH + COLUMN_GAP)) },
                        ]}
                    >
                        <TvMessage
                            size="medium"
                            emoji="👋"
                            title="Who lives here?"
                            detail="Add your children and their routines in Starnest on your phone. They’ll appear here straight away."
                        />
                    </TvCard>
                )}
            </View>
            <View style={{ width: scaleLength(layout.agendaWidth) }}>{isAgendaMounted && <MemoizedAgenda />}</View>
        </TopBarLayout>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1 },
    setupHint: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        right: scaleLength(COLUMN_GAP),
        paddingHorizontal: '12%',
    },
});
