import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../../components/EmojiImage';
import Button from '../../../components/phone/Button';
import Card from '../../../components/phone/Card';
import ThemedText from '../../../components/phone/ThemedText';
import Touchable from '../../../components/phone/Touchable';
import { COLORS, SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatTaskTotals, LABEL_BY_BLOCK } from '../routineLabels';
import { formatWeekdays } from '../weekdays';

export default function TemplateCard({ template, isAdded, isAdding, onAdd, onCustomize }) {
    const { title, ages, block, days, tasks } = template;
    const isLargeText = useIsLargeText();
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <View style={styles.labels}>
                    <ThemedText variant="cardTitle" role="heading">
                        {title}
                    </ThemedText>
                    <ThemedText variant="caption">
                        {LABEL_BY_BLOCK[block]} · {formatWeekdays(days)}
                    </ThemedText>
                </View>
                <Button
                    isCompact
                    label={isAdded ? 'Added' : 'Add'}
                    aria-label={isAdded ? `${title} added` : `Add ${title}`}
                    icon={isAdded ? 'check' : 'plus'}
                    variant={isAdded ? 'secondary' : 'primary'}
                    isDisabled={isAdded}
                    isLoading={isAdding}
                    onPress={onAdd}
                />
            </View>
            <View style={styles.tasks}>
                {tasks.map((task) => (
                    <View key={task.title} style={[styles.task, isLargeText && styles.fullWidth]}>
                        <EmojiImage emoji={task.icon} size={24} />
                        <ThemedText variant="detail" color={COLORS.text}>
                            {task.title}
                        </ThemedText>
                    </View>
                ))}
            </View>
            <Touchable aria-label={`Customise ${title}`} onPress={onCustomize} style={[styles.row, styles.footer]}>
                <ThemedText variant="caption" style={styles.labels}>
                    {ages} · {formatTaskTotals(tasks)}
                </ThemedText>
                <ThemedText variant="label" color={COLORS.accentText}>
                    Customise
                </ThemedText>
            </Touchable>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md, paddingBottom: 0 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    labels: { flex: 1 },
    tasks: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
    task: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, width: '50%', paddingRight: SPACING.xs },
    fullWidth: { width: '100%' },
    footer: { paddingVertical: 14, borderTopWidth: 1, borderTopColor: COLORS.border },
});
