import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import Button from '../../components/phone/Button';
import Card from '../../components/phone/Card';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, SPACING } from '../../constants/theme';
import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useToast } from '../../hooks/useOverlay';
import { createSingleDatePeriod, useCreateExcusedPeriod } from '../routines/days-off/useExcusedPeriodMutations';
import { useCompletePastTasks } from '../stars/useCompletionMutations';

function useDismissBrokenStreak(memberId) {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        mutationFn: () => api.POST('/members/{id}/broken-streak/dismiss', { params: { path: { id: memberId } } }),
        onError: showErrorToast,
    });
}

export default function BrokenStreakCard({ member }) {
    const { local_date: date, streak } = member.broken_streak;
    const { showToast, showErrorToast } = useToast();
    const showRestoredToast = () => showToast(`${member.name}’s streak is back`);
    const completeTasks = useCompletePastTasks(member.id, showRestoredToast);
    const excuseDate = useCreateExcusedPeriod({ onSuccess: showRestoredToast, onError: showErrorToast });
    const dismiss = useDismissBrokenStreak(member.id);

    const answers = [
        { label: 'Did them', variant: 'primary', mutation: completeTasks, getVariables: () => ({ date }) },
        { label: 'Excuse', mutation: excuseDate, getVariables: () => createSingleDatePeriod(member.id, date) },
        { label: 'Missed', mutation: dismiss },
    ];
    const isAnswering = answers.some(({ mutation }) => mutation.isPending);
    const title = `${member.name}’s ${streak}-day streak ended`;

    return (
        <Card role="group" aria-label={title} tintColor={COLORS.warning} style={styles.card}>
            <View style={styles.row}>
                <EmojiImage emoji="🔥" size={36} />
                <View style={styles.labels}>
                    <ThemedText variant="bodyStrong" role="heading">
                        {title}
                    </ThemedText>
                    <ThemedText variant="detail">Some tasks weren’t ticked yesterday. What happened?</ThemedText>
                </View>
            </View>
            <View style={styles.answers}>
                {answers.map(({ label, variant = 'secondary', mutation, getVariables }) => (
                    <Button
                        key={label}
                        {...{ label, variant }}
                        isCompact
                        isLoading={mutation.isPending}
                        isDisabled={isAnswering && !mutation.isPending}
                        onPress={() => mutation.mutate(getVariables?.())}
                        style={styles.answer}
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    labels: { flex: 1 },
    answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    answer: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
