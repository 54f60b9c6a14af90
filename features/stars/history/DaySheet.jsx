import { FlatList, StyleSheet, View } from 'react-native';

import EmojiImage from '../../../components/EmojiImage';
import Button from '../../../components/phone/Button';
import CheckMark from '../../../components/phone/CheckMark';
import EmptyState from '../../../components/phone/EmptyState';
import IconButton from '../../../components/phone/IconButton';
import ListRow from '../../../components/phone/ListRow';
import Sheet from '../../../components/phone/Sheet';
import ThemedText from '../../../components/phone/ThemedText';
import { SPACING } from '../../../constants/theme';
import { useToast } from '../../../hooks/useOverlay';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { formatRelativeDate } from '../../../utils/formatTime';
import { toLocalTime } from '../../../utils/localTime';
import { createSingleDatePeriod, useCreateExcusedPeriod } from '../../routines/days-off/useExcusedPeriodMutations';
import { formatTaskDetail, isTaskDone } from '../memberProgress';
import { useCompletePastTasks, useUndoPastCompletion } from '../useCompletionMutations';
import { formatDayStatus, getDayStatus } from './dayStatus';

function PastTaskControl({ task, member, date, today }) {
    const { utc_offsets } = useSnapshot();
    const completeTasks = useCompletePastTasks(member.id);
    const undoCompletion = useUndoPastCompletion(member.id);

    if (!isTaskDone(task)) {
        return (
            <Button
                label="Mark done"
                aria-label={`Mark ${task.title} done`}
                variant="secondary"
                isCompact
                isLoading={completeTasks.isPending}
                onPress={() => completeTasks.mutate({ date, tasks: [task] })}
            />
        );
    }

    const isUndoAllowed = toLocalTime(task.completion.completed_at, utc_offsets).date === today;
    return (
        <>
            {isUndoAllowed && (
                <Button
                    label="Undo"
                    aria-label={`Undo ${task.title}`}
                    variant="text"
                    isCompact
                    isLoading={undoCompletion.isPending}
                    onPress={() => undoCompletion.mutate(task.completion.id)}
                />
            )}
            <CheckMark isChecked color={member.color} />
        </>
    );
}

/** A closed date's tasks. `onExcused` reloads `day`, and the button stays busy until it resolves. */
export default function DaySheet({ member, day, previousDate, nextDate, today, onSelectDate, onExcused, onClose }) {
    const snapshot = useSnapshot();
    const { showErrorToast } = useToast();
    const excuseDate = useCreateExcusedPeriod({ onSuccess: () => onExcused(), onError: showErrorToast });
    const completeTasks = useCompletePastTasks(member.id);
    const date = day.local_date;

    const renderTask = ({ item: task }) => (
        <ListRow
            leading={<EmojiImage emoji={task.icon} size={32} />}
            title={task.title}
            subtitle={formatTaskDetail(task, snapshot)}
            accessory={<PastTaskControl {...{ task, member, date, today }} />}
        />
    );

    const repairButtons = getDayStatus(day) === 'missed' && (
        <>
            <Button
                label="Mark all done"
                icon="check"
                isLoading={completeTasks.isPending}
                onPress={() => completeTasks.mutate({ date })}
            />
            <Button
                label="Excuse this day"
                icon="umbrella"
                variant="secondary"
                isLoading={excuseDate.isPending}
                onPress={() => excuseDate.mutate(createSingleDatePeriod(member.id, date))}
            />
        </>
    );

    return (
        <Sheet
            title={formatRelativeDate(date, today)}
            onClose={onClose}
            footer={repairButtons}
            isTall
            isScrollable={false}
        >
            <View style={styles.pager}>
                <IconButton
                    icon="chevron-left"
                    label="Previous day"
                    isDisabled={!previousDate}
                    onPress={() => onSelectDate(previousDate)}
                />
                <ThemedText variant="bodyStrong" align="center" aria-live="polite">
                    {formatDayStatus(day)}
                </ThemedText>
                <IconButton
                    icon="chevron-right"
                    label="Next day"
                    isDisabled={!nextDate}
                    onPress={() => onSelectDate(nextDate)}
                />
            </View>
            <FlatList
                key={date}
                data={day.tasks}
                renderItem={renderTask}
                ListEmptyComponent={
                    <EmptyState
                        emoji={day.excused ? '🏖️' : '🌤️'}
                        title="No tasks"
                        message="A day like this leaves the streak as it was."
                    />
                }
                style={styles.tasks}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
    tasks: { marginHorizontal: -SPACING.md },
});
