import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import Icon from '../../components/Icon';
import { COLORS, MOTION } from '../../constants/theme';
import { scaleLength } from '../scale';
import TvText from './TvText';
import { getVisibleRange, HINT_HEIGHT, sumSizes } from './visibleRange';

const VERTICAL_AXIS = { offset: 'top', size: 'height', translate: 'translateY', start: 'up', end: 'down' };
const HORIZONTAL_AXIS = { offset: 'left', size: 'width', translate: 'translateX', start: 'left', end: 'right' };

function HiddenItemCount({ count, direction }) {
    if (count === 0) return null;
    return (
        <View
            accessible
            aria-label={`${count} more, press ${direction}`}
            style={[styles.hint, direction === 'right' && styles.reversed]}
        >
            <Icon name={`chevron-${direction}`} size={scaleLength(28)} color={COLORS.textSecondary} />
            <TvText variant="caption" color={COLORS.textSecondary}>
                {count} more
            </TvText>
        </View>
    );
}

/**
 * A list that scrolls with the focus, mounts only the items in view, and counts the hidden ones. `sizes` and
 * `viewportSize` are canvas lengths. With a `focusedIndex` of -1 it shows `restIndex` and the item before it.
 * A horizontal list also shows the part of the next item that fits.
 */
export default function ScrollWindow({
    items,
    sizes,
    viewportSize,
    focusedIndex,
    restIndex,
    isHorizontal,
    renderItem,
}) {
    const axis = isHorizontal ? HORIZONTAL_AXIS : VERTICAL_AXIS;
    const isMotionReduced = useReducedMotion();
    const [previousFirstIndex, setPreviousFirstIndex] = useState(null);

    const isFocused = focusedIndex >= 0;
    const anchorIndex = isFocused ? focusedIndex : restIndex;
    const preferredFirstIndex = isFocused ? (previousFirstIndex ?? anchorIndex - 1) : anchorIndex - 1;
    const { firstIndex, lastIndex } = getVisibleRange({ sizes, viewportSize, anchorIndex, preferredFirstIndex });
    if (firstIndex !== previousFirstIndex) setPreviousFirstIndex(firstIndex);

    const getOffset = (index) => scaleLength(sumSizes(sizes.slice(0, index)));
    const visibleSize = sumSizes(sizes.slice(firstIndex, lastIndex + 1));
    const hasPartialItem = isHorizontal && visibleSize < viewportSize;
    const hiddenAfterCount = items.length - 1 - lastIndex;
    const hasHiddenItems = firstIndex + hiddenAfterCount > 0;
    // Clipping would cut off the glow of the focused item, so it is applied only to columns that overflow.
    const viewportStyle = isHorizontal
        ? { flex: 1, overflow: hasHiddenItems ? 'hidden' : 'visible' }
        : { height: scaleLength(visibleSize) };
    const contentStyle = {
        transform: [{ [axis.translate]: -getOffset(firstIndex) }],
        transitionProperty: 'transform',
        transitionDuration: isMotionReduced ? 0 : MOTION.fadeMs,
    };

    return (
        <>
            <View style={viewportStyle}>
                <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
                    {items.slice(firstIndex, lastIndex + (hasPartialItem ? 2 : 1)).map((item, visibleIndex) => {
                        const index = firstIndex + visibleIndex;
                        const frame = {
                            [axis.offset]: getOffset(index),
                            [axis.size]: scaleLength(sizes[index]),
                            zIndex: index === focusedIndex ? 1 : 0,
                        };
                        return (
                            <View key={item.id} style={[isHorizontal ? styles.column : styles.row, frame]}>
                                {renderItem(item, index)}
                            </View>
                        );
                    })}
                </Animated.View>
            </View>
            {hasHiddenItems && (
                <View style={styles.hints}>
                    <HiddenItemCount count={firstIndex} direction={axis.start} />
                    <HiddenItemCount count={hiddenAfterCount} direction={axis.end} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { position: 'absolute', left: 0, right: 0 },
    column: { position: 'absolute', top: 0, bottom: 0 },
    hints: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: scaleLength(24),
        height: scaleLength(HINT_HEIGHT),
    },
    reversed: { flexDirection: 'row-reverse' },
    hint: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(6) },
});
