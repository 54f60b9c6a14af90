import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import { COLORS, RADII } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import { BLOCKS } from '../../utils/schedule';
import Focusable from '../components/Focusable';
import TvCard from '../components/TvCard';
import TvMessage from '../components/TvMessage';
import TvText from '../components/TvText';
import { COLUMN_GAP, CONTENT_HEIGHT } from '../dashboard/dashboardLayout';
import TopBarLayout from '../dashboard/TopBarLayout';
import { TOP_CONTROL_ID } from '../remote/focusGrid';
import { useFocusGrid } from '../remote/useFocusGrid';
import { useBackKey } from '../remote/useRemote';
import { scaleLength } from '../scale';
import BlockLabel from '../tasks/BlockLabel';
import NothingDue from '../tasks/NothingDue';
import { BLOCK_DISPLAY, filterItemsByBlock, formatProgress, isItemOpen } from '../tasks/taskItems';
import TaskList from '../tasks/TaskList';
import MemberSummary, { SUMMARY_HEIGHT } from './MemberSummary';

const PADDING = 20;
const BLOCK_HEADER_HEIGHT = 58;
const LIST_HEIGHT = CONTENT_HEIGHT - SUMMARY_HEIGHT - COLUMN_GAP - 2 * PADDING - BLOCK_HEADER_HEIGHT;

function buildColumn(allItems, block) {
    const items = filterItemsByBlock(allItems, block);
    return { id: block, itemIds: items.map((item) => item.id), openTaskId: items.find(isItemOpen)?.id, items };
}

function BackButton({ isFocused, onPress }) {
    const color = isFocused ? COLORS.textOnLight : COLORS.text;
    return (
        <Focusable aria-label="Back to everyone" isFocused={isFocused} onPress={onPress} style={styles.backButton}>
            <Icon name="arrow-left" size={scaleLength(28)} color={color} />
            <TvText variant="label" color={color}>
                Back to everyone
            </TvText>
        </Focusable>
    );
}

function BlockCard({ block, items, isCurrent, ...listProps }) {
    const { label } = BLOCK_DISPLAY[block];
    const labelColor = isCurrent ? listProps.palette.accent : COLORS.text;
    return (
        <TvCard role="group" aria-label={label} style={styles.block}>
            <View style={styles.blockHeader}>
                <BlockLabel block={block} variant="bodyStrong" color={labelColor} />
                <TvText variant="caption" color={COLORS.textSecondary}>
                    {items.length > 0 && formatProgress(items)}
                </TvText>
            </View>
            {items.length > 0 ? (
                <TaskList
                    items={items}
                    height={LIST_HEIGHT}
                    doneTitle={`${label} done!`}
                    density="regular"
                    {...listProps}
                />
            ) : (
                <TvMessage size="small" emoji="🎈" title="Free time" />
            )}
        </TvCard>
    );
}

/** One member's whole day and last week. The focus starts on the Back button, so a repeated OK completes nothing. */
export default function TvMemberScreen({ memberDay, date, block, onToggleTask, onClose }) {
    const { member, items } = memberDay;
    const columns = BLOCKS.map((columnBlock) => buildColumn(items, columnBlock));
    const [focus, setFocus] = useFocusGrid({
        columns: columns.filter((column) => column.items.length > 0),
        initialFocus: { columnId: block, itemId: TOP_CONTROL_ID },
    });
    const starFlightRef = useRef(null);
    useBackKey(onClose);

    const memberId = member.id;
    const handleTaskPress = useCallback(
        (item, rowView) => {
            setFocus({ columnId: item.task.block, itemId: item.id });
            starFlightRef.current.launchStars(rowView, onToggleTask(memberId, item));
        },
        [memberId, setFocus, onToggleTask],
    );

    return (
        <TopBarLayout topControl={<BackButton isFocused={focus.itemId === TOP_CONTROL_ID} onPress={onClose} />}>
            <View style={styles.page}>
                <MemberSummary memberDay={memberDay} date={date} starFlightRef={starFlightRef} />
                <View style={styles.blocks}>
                    {items.length === 0 ? (
                        <TvCard style={styles.block}>
                            <NothingDue memberDay={memberDay} date={date} block={block} size="medium" />
                        </TvCard>
                    ) : (
                        columns.map((column) => (
                            <BlockCard
                                key={column.id}
                                block={column.id}
                                items={column.items}
                                isCurrent={column.id === block}
                                focusedItemId={focus.itemId}
                                palette={getColorPalette(member.color)}
                                onPress={handleTaskPress}
                            />
                        ))
                    )}
                </View>
            </View>
        </TopBarLayout>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, gap: scaleLength(COLUMN_GAP) },
    backButton: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: scaleLength(12),
        height: scaleLength(68),
        paddingHorizontal: scaleLength(30),
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.border,
    },
    blocks: { flex: 1, flexDirection: 'row', gap: scaleLength(COLUMN_GAP) },
    block: { flex: 1, padding: scaleLength(PADDING) },
    blockHeader: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        height: scaleLength(BLOCK_HEADER_HEIGHT),
        paddingHorizontal: scaleLength(8),
        paddingBottom: scaleLength(16),
    },
});
