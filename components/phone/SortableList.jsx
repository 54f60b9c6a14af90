import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useScreenScrollRef } from '../../hooks/useScreenScrollRef';
import { playSelectionHaptic } from '../../services/haptics';
import Icon from '../Icon';

const MOVE_ACTIONS = [
    { name: 'moveUp', label: 'Move up', offset: -1 },
    { name: 'moveDown', label: 'Move down', offset: 1 },
];

function moveItem(items, fromIndex, toIndex) {
    const others = items.filter((_, index) => index !== fromIndex);
    return [...others.slice(0, toIndex), items[fromIndex], ...others.slice(toIndex)];
}

/**
 * Rows that reorder by a drag handle, or by a screen reader's move actions. `renderItem({ item, index, handle })`
 * places the handle. `onReorder(items, { fromIndex, toIndex })` receives the new order.
 */
export default function SortableList({ items, getKey = (item) => item.id, getLabel, renderItem, onReorder }) {
    const scrollRef = useScreenScrollRef();

    function handleMove(fromIndex, toIndex) {
        if (fromIndex !== toIndex) onReorder(moveItem(items, fromIndex, toIndex), { fromIndex, toIndex });
    }

    function renderRow({ item, index }) {
        const actions = MOVE_ACTIONS.filter(({ offset }) => items[index + offset] !== undefined);
        const handleAction = ({ nativeEvent }) =>
            handleMove(index, index + actions.find(({ name }) => name === nativeEvent.actionName).offset);
        const handle = (
            <Sortable.Handle>
                <View
                    accessible
                    aria-label={`Reorder ${getLabel(item)}`}
                    accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
                    onAccessibilityAction={handleAction}
                    style={styles.handle}
                >
                    <Icon name="menu" size={18} color={COLORS.textSecondary} />
                </View>
            </Sortable.Handle>
        );
        return renderItem({ item, index, handle });
    }

    return (
        <Sortable.Grid
            data={items}
            keyExtractor={getKey}
            renderItem={renderRow}
            customHandle
            dragActivationDelay={0}
            // A drag activates one frame after the touch, and a fast one must not be cancelled in between.
            dragActivationFailOffset={Infinity}
            overDrag="none"
            activeItemScale={1.02}
            inactiveItemOpacity={0.5}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            onDragStart={playSelectionHaptic}
            onOrderChange={playSelectionHaptic}
            onDragEnd={({ fromIndex, toIndex }) => handleMove(fromIndex, toIndex)}
        />
    );
}

const styles = StyleSheet.create({
    handle: {
        alignItems: 'center',
        justifyContent: 'center',
        width: SIZES.touchTarget,
        height: SIZES.touchTarget,
        marginRight: -SPACING.sm,
    },
});
