import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import AccentFill from '../../components/AccentFill';
import ColorBar from '../../components/ColorBar';
import Choice from '../../components/phone/Choice';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import { formatDate } from '../../utils/formatTime';

const MAX_DOT_COUNT = 3;
const DAY_GAP = 6;
const VISIBLE_DAY_COUNT = 7;

function DayButton({ day, minWidth, isSelected, onPress }) {
    const colors = [...new Set(day.entries.flatMap((entry) => entry.colors))].slice(0, MAX_DOT_COUNT);
    return (
        <Choice
            label={`${formatDate(day.date)}, ${formatCount(day.entries.length, 'event')}`}
            isSelected={isSelected}
            onPress={onPress}
            style={[styles.day, { minWidth }]}
        >
            {isSelected && <AccentFill />}
            <ThemedText variant="caption" color={isSelected ? COLORS.white : undefined}>
                {formatDate(day.date, 'EEE')}
            </ThemedText>
            <ThemedText variant="cardTitle" color={isSelected ? COLORS.white : undefined}>
                {formatDate(day.date, 'd')}
            </ThemedText>
            <View style={styles.dots}>
                {colors.map((color) => (
                    <ColorBar key={color} colors={[color]} style={styles.dot} />
                ))}
            </View>
        </Choice>
    );
}

export default function DayStrip({ days, selectedDate, onSelect }) {
    const { width, fontScale } = useWindowDimensions();
    const contentWidth = width - 2 * SPACING.screen;
    const minTextWidth = SIZES.touchTarget * Math.min(fontScale, MAX_FONT_SCALE);
    const minWidth = Math.max(SIZES.touchTarget, minTextWidth, (contentWidth + DAY_GAP) / VISIBLE_DAY_COUNT - DAY_GAP);

    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label="First day shown"
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.content}
        >
            {days.map((day) => (
                <DayButton
                    key={day.date}
                    day={day}
                    minWidth={minWidth}
                    isSelected={day.date === selectedDate}
                    onPress={() => onSelect(day.date)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, marginHorizontal: -SPACING.screen },
    content: { gap: DAY_GAP, paddingHorizontal: SPACING.screen },
    day: {
        alignItems: 'center',
        paddingVertical: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.input,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.glass,
        overflow: 'hidden',
    },
    dots: { height: 5, marginTop: 3, flexDirection: 'row', gap: 3 },
    dot: { width: 5, height: 5 },
});
