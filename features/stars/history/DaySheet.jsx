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
import { formatCount } from '../../../utils/formatCount';
import { formatRelativeDate } from '../../../utils/formatTime';
import { createSingleDatePeriod, useCreateExcusedPeriod } from '../../routines/days-off/useExcusedPeriodMutations';
import { formatCompletion, isTaskDone } from '../memberProgress';
import { useCompletePastTasks } from '../useCompletionMutations';
import { formatDayStatus, getDayStatus } from './dayStatus';

function PastTaskRow({ task, member, date }) {
    const snapshot = useSnapshot();
    const completeTasks = useCompletePastTasks(member.id);
    const markDoneButton = (
        <Button
            label="Mark done"
            aria-label={`Mark ${task.title} done`}
            variant="secondary"
            isCompact
            isLoading={completeTasks.isPending}
            onPress={() => completeTasks.mutate({ date, tasks: [task] })}
        />
    );
    return (
        <ListRow
            leading={<EmojiImage emoji={task.icon} size={32} />}
            title={task.title}
            subtitle={task.completion ? formatCompletion(task.completion, snapshot) : formatCount(task.stars, 'star')}
            accessory={isTaskDone(task) ? <CheckMark isChecked color={member.color} /> : markDoneButton}
        />
    );
}

/** A closed date's tasks. `onExcused` reloads `day`, and the button stays busy until it resolves. */
export default function DaySheet({ member, day, previousDate, nextDate, today, onSelectDate, onExcused, onClose }) {
    const { showErrorToast } = useToast();
    const excuseDate = useCreateExcusedPeriod({ onSuccess: () => onExcused(), onError: showErrorToast });
    const date = day.local_date;

    const excuseButton = getDayStatus(day) === 'missed' && (
        <Button
            label="Excuse this day"
            icon="umbrella"
            variant="secondary"
            isLoading={excuseDate.isPending}
            onPress={() => excuseDate.mutate(createSingleDatePeriod(member.id, date))}
        />
    );

    return (
        <Sheet title={formatRelativeDate(date, today)} onClose={onClose} footer={excuseButton} isTall isScrollable={false}>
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
                <IconButton icon="chevron-right" label="Next day" isDisabled={!nextDate} onPress={() => onSelectDate(nextDate)} />
            </View>
            <FlatList
                key={date}
                data={day.tasks}
                renderItem={({ item }) => <PastTaskRow task={item} member={member} date={date} />}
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
