import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../../components/EmojiImage';
import Field from '../../../components/phone/Field';
import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import SortableList from '../../../components/phone/SortableList';
import ThemedText from '../../../components/phone/ThemedText';
import Touchable from '../../../components/phone/Touchable';
import { MAX_TASKS_PER_ROUTINE } from '../../../constants/limits';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatCount';
import StarPill from '../../stars/StarPill';
import TaskSheet from './TaskSheet';

function TaskRow({ task, handle, today, onPress }) {
    return (
        <View style={styles.row}>
            <View style={styles.separator} />
            {handle}
            <Touchable
                aria-label={`${task.title}, ${formatCount(task.stars, 'star')}`}
                onPress={onPress}
                style={styles.content}
            >
                <EmojiImage emoji={task.icon} size={32} />
                <View style={styles.labels}>
                    <ThemedText>{task.title}</ThemedText>
                    {task.starts_on > today && <ThemedText variant="caption">From tomorrow</ThemedText>}
                </View>
                <StarPill starCount={task.stars} />
            </Touchable>
        </View>
    );
}

/** Returns the message of the list's own error, or of the first error that the server set on a task's field. */
function getTaskListMessage(error) {
    if (!Array.isArray(error)) return error?.message;
    const taskIndex = error.findIndex(Boolean);
    return `Task ${taskIndex + 1}: ${Object.values(error[taskIndex])[0].message}`;
}

export default function TaskListField({ control, today }) {
    const { field, fieldState } = useController({ control, name: 'tasks' });
    const [sheet, setSheet] = useState(null);
    const tasks = field.value;
    const freeSlotCount = MAX_TASKS_PER_ROUTINE - tasks.length;

    function handleSave(savedTask) {
        field.onChange(
            sheet.task ? tasks.map((task) => (task.id === savedTask.id ? savedTask : task)) : [...tasks, savedTask],
        );
    }

    const renderTask = ({ item, handle }) => (
        <TaskRow task={item} handle={handle} today={today} onPress={() => setSheet({ task: item })} />
    );

    return (
        <Field
            label="Tasks"
            error={getTaskListMessage(fieldState.error)}
            hint={freeSlotCount <= 0 && `A routine can have up to ${MAX_TASKS_PER_ROUTINE} tasks.`}
        >
            <ListGroup>
                {tasks.length > 0 && (
                    <SortableList
                        items={tasks}
                        getLabel={(task) => task.title}
                        renderItem={renderTask}
                        onReorder={(reorderedTasks) => field.onChange(reorderedTasks)}
                    />
                )}
                {freeSlotCount > 0 && (
                    <ListRow icon="plus" title="Add task" trailing={null} onPress={() => setSheet({})} />
                )}
            </ListGroup>
            {sheet && (
                <TaskSheet
                    task={sheet.task}
                    canAddAnother={freeSlotCount > 1}
                    onSave={handleSave}
                    onRemove={({ id }) => field.onChange(tasks.filter((task) => task.id !== id))}
                    onClose={() => setSheet(null)}
                />
            )}
        </Field>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    separator: { position: 'absolute', top: 0, left: 14, right: 14, height: 1, backgroundColor: COLORS.border },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.md,
        paddingLeft: SPACING.xs,
        paddingRight: 14,
    },
    labels: { flex: 1 },
});
