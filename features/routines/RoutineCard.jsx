import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import Card from '../../components/phone/Card';
import ThemedText from '../../components/phone/ThemedText';
import Toggle from '../../components/phone/Toggle';
import Touchable from '../../components/phone/Touchable';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { WEEKDAY_NAMES } from '../../constants/weekdays';
import { getColorPalette } from '../../utils/color';
import { hasWeekday } from '../../utils/weekdays';
import { formatRecurrence, formatRoutineSummary } from './routineLabels';
import { formatWeekdays } from './weekdays';

const MAX_ICON_COUNT = 4;
const TOGGLE_WIDTH = 60;

function WeekdayDots({ days, color }) {
    const { accent, tint } = getColorPalette(color);
    return (
        <View style={styles.days}>
            {WEEKDAY_NAMES.map((name, index) => {
                const isDue = hasWeekday(days, index);
                return (
                    <View key={name} style={[styles.day, isDue && { borderColor: accent, backgroundColor: tint }]}>
                        <ThemedText
                            variant="section"
                            allowFontScaling={false}
                            color={isDue ? accent : COLORS.textSecondary}
                            style={styles.dayLetter}
                        >
                            {name[0]}
                        </ThemedText>
                    </View>
                );
            })}
        </View>
    );
}

function RoutineCard({ routine, memberName, memberColor, today, onSetActive }) {
    const { id, title, tasks, days, active } = routine;
    const summary = formatRoutineSummary(routine);
    const recurrenceLabel = formatRecurrence(routine, today);
    const weekdaysLabel = routine.recurrence === 'once' ? null : formatWeekdays(days);
    const iconTasks = tasks.length > MAX_ICON_COUNT ? tasks.slice(0, MAX_ICON_COUNT - 1) : tasks;

    return (
        <Card isPadded={false}>
            <Touchable
                aria-label={[`${title} for ${memberName}`, summary, recurrenceLabel, weekdaysLabel]
                    .filter(Boolean)
                    .join(', ')}
                onPress={() => router.push({ pathname: '/routine', params: { id } })}
                style={styles.content}
            >
                <View style={styles.labels}>
                    <ThemedText variant="cardTitle" numberOfLines={2}>
                        {title}
                    </ThemedText>
                    <ThemedText variant="caption">{summary}</ThemedText>
                    {recurrenceLabel && (
                        <ThemedText variant="caption" color={COLORS.accentText}>
                            {recurrenceLabel}
                        </ThemedText>
                    )}
                </View>
                <View style={styles.footer}>
                    <View style={styles.icons}>
                        {iconTasks.map((task) => (
                            <EmojiImage key={task.id} emoji={task.icon} size={25} />
                        ))}
                        {iconTasks.length < tasks.length && (
                            <ThemedText variant="caption">+{tasks.length - iconTasks.length}</ThemedText>
                        )}
                    </View>
                    {weekdaysLabel && <WeekdayDots days={days} color={memberColor} />}
                </View>
            </Touchable>
            <View style={styles.toggle}>
                <Toggle
                    label={`${title} for ${memberName} is active`}
                    value={active}
                    onChange={(isActive) => onSetActive({ id, active: isActive })}
                />
            </View>
        </Card>
    );
}

export default memo(RoutineCard);

const styles = StyleSheet.create({
    content: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
    labels: { marginRight: TOGGLE_WIDTH },
    toggle: { position: 'absolute', top: SPACING.md, right: SPACING.lg },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        rowGap: SPACING.sm,
    },
    icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    days: { flexDirection: 'row', gap: 2 },
    day: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 22,
        height: 22,
        borderWidth: 1,
        borderColor: COLORS.transparent,
        borderRadius: RADII.capsule,
    },
    dayLetter: { fontSize: 11, letterSpacing: 0 },
});
