import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme';
import ScrollWindow from '../components/ScrollWindow';
import TvMessage from '../components/TvMessage';
import { HINT_HEIGHT, sumSizes } from '../components/visibleRange';
import { scaleLength } from '../scale';
import BlockLabel from './BlockLabel';
import { countDoneItems, isItemOpen } from './taskItems';
import TaskRow, { ROW_HEIGHT } from './TaskRow';

const ROW_GAP = 12;
const BLOCK_LABEL_HEIGHT = 40;
const DONE_MESSAGE_HEIGHT = 130;

/** The rows of `items` in a canvas `height`. `doneTitle` follows them once all are done, if there is room. */
export default function TaskList({ items, height, focusedItemId, hasBlockLabels, doneTitle, ...rowProps }) {
    const startsBlock = (index) => hasBlockLabels && items[index].task.block !== items[index - 1]?.task.block;
    const sizes = items.map((_, index) => ROW_HEIGHT + ROW_GAP + (startsBlock(index) ? BLOCK_LABEL_HEIGHT : 0));
    const freeHeight = height - sumSizes(sizes);
    const showsDoneMessage = countDoneItems(items) === items.length && freeHeight >= DONE_MESSAGE_HEIGHT;

    return (
        <>
            <ScrollWindow
                items={items}
                sizes={sizes}
                viewportSize={freeHeight >= 0 ? height : height - HINT_HEIGHT}
                focusedIndex={items.findIndex((item) => item.id === focusedItemId)}
                restIndex={Math.max(0, items.findIndex(isItemOpen))}
                renderItem={(item, index) => (
                    <>
                        {startsBlock(index) && (
                            <BlockLabel
                                block={item.task.block}
                                variant="section"
                                color={COLORS.textSecondary}
                                style={styles.blockLabel}
                            />
                        )}
                        <TaskRow item={item} isFocused={item.id === focusedItemId} {...rowProps} />
                    </>
                )}
            />
            {showsDoneMessage && (
                <TvMessage size="small" emoji="🎉" title={doneTitle} titleColor={rowProps.palette.accent} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    blockLabel: {
        height: scaleLength(BLOCK_LABEL_HEIGHT),
        paddingLeft: scaleLength(8),
        paddingBottom: scaleLength(10),
    },
});
