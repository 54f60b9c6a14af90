import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import Button from '../../components/phone/Button';
import CheckMark from '../../components/phone/CheckMark';
import IconButton from '../../components/phone/IconButton';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import StackScreen from '../../components/phone/StackScreen';
import { SPACING } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshotStatus } from '../../hooks/useSnapshot';
import { playSelectionHaptic } from '../../services/haptics';
import GoalRow from '../rewards/GoalRow';
import { findGoal } from '../rewards/rewardSelectors';
import AdjustStarsSheet from './AdjustStarsSheet';
import HistorySection from './history/HistorySection';
import MemberBoundary from './MemberBoundary';
import { formatTaskDetail, getMemberProgress, isTaskDone } from './memberProgress';
import MemberSummary from './MemberSummary';
import RedeemSheet from './RedeemSheet';
import TitledGroup from './TitledGroup';
import { useCompletionActions } from './useCompletionMutations';

function groupTasksByRoutine(tasks, routines) {
    return [...new Set(tasks.map((task) => task.routine_id))].map((routineId) => ({
        ...routines.find((routine) => routine.id === routineId),
        tasks: tasks.filter((task) => task.routine_id === routineId),
    }));
}

function NothingDueGroup({ member, isExcused }) {
    const row = isExcused
        ? { emoji: '🏖️', title: 'Rest day', subtitle: 'The streak is safe', href: '/days-off' }
        : {
              emoji: '🌤️',
              title: 'Nothing to tick off',
              subtitle: 'Add a routine',
              href: { pathname: '/new-routine', params: { memberId: member.id } },
          };
    return (
        <TitledGroup title="Today">
            <ListRow
                leading={<EmojiImage emoji={row.emoji} size={32} />}
                title={row.title}
                subtitle={row.subtitle}
                onPress={() => router.push(row.href)}
            />
        </TitledGroup>
    );
}

function MemberDetail({ member, snapshot }) {
    const today = useHouseholdTime((time) => time.date);
    const { requestSync } = useSnapshotStatus();
    const { completeTasks, undoCompletions } = useCompletionActions();
    const [openSheet, setOpenSheet] = useState(null);
    const progress = getMemberProgress(snapshot, member.id, today);
    const goal = findGoal(snapshot.rewards, member.id);
    const closeSheet = () => setOpenSheet(null);

    function handleToggleTask(task) {
        playSelectionHaptic();
        if (isTaskDone(task)) undoCompletions([task.completion.id]);
        else completeTasks({ tasks: [task], memberId: member.id, date: today });
    }

    const renderRoutine = ({ item: routine }) => (
        <TitledGroup title={`This ${routine.block} · ${routine.title}`}>
            {routine.tasks.map((task) => (
                <ListRow
                    key={task.id}
                    role="checkbox"
                    aria-checked={isTaskDone(task)}
                    leading={<EmojiImage emoji={task.icon} size={32} />}
                    title={task.title}
                    subtitle={formatTaskDetail(task, snapshot)}
                    trailing={<CheckMark isChecked={isTaskDone(task)} color={member.color} />}
                    onPress={() => handleToggleTask(task)}
                />
            ))}
        </TitledGroup>
    );

    const renderList = (listProps) => (
        <FlatList
            {...listProps}
            data={groupTasksByRoutine(progress.tasks, snapshot.routines)}
            renderItem={renderRoutine}
            initialNumToRender={3}
            windowSize={7}
            ListEmptyComponent={<NothingDueGroup member={member} isExcused={progress.isExcused} />}
        />
    );

    const editButton = (
        <IconButton
            icon="edit-2"
            label={`Edit ${member.name}`}
            onPress={() => router.push({ pathname: '/members/edit', params: { id: member.id, origin: 'detail' } })}
        />
    );

    return (
        <>
            <StackScreen action={editButton} onRefresh={requestSync} renderList={renderList}>
                <MemberSummary member={member} progress={progress} />
                <Button label="Redeem stars" icon="gift" onPress={() => setOpenSheet('redeem')} />
                <View style={styles.actions}>
                    <Button
                        label="Give or take stars"
                        variant="secondary"
                        isCompact
                        onPress={() => setOpenSheet('adjust')}
                        style={styles.action}
                    />
                    <Button
                        label="Star history"
                        variant="secondary"
                        isCompact
                        onPress={() => router.push({ pathname: '/star-history', params: { id: member.id } })}
                        style={styles.action}
                    />
                </View>
                <ListGroup>
                    <GoalRow member={member} rewards={snapshot.rewards} />
                </ListGroup>
                <HistorySection member={member} today={today} />
            </StackScreen>
            {openSheet === 'adjust' && <AdjustStarsSheet member={member} onClose={closeSheet} />}
            {openSheet === 'redeem' && (
                <RedeemSheet
                    member={member}
                    rewards={snapshot.rewards}
                    initialReward={goal?.cost <= member.star_balance ? goal : undefined}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}

export default function MemberDetailScreen() {
    return <MemberBoundary as={MemberDetail} />;
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    action: { flexGrow: 1 },
});
