import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import Card from '../../../components/phone/Card';
import ThemedText from '../../../components/phone/ThemedText';
import Touchable from '../../../components/phone/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { WEEKDAY_NAMES } from '../../../constants/weekdays';
import { getColorPalette } from '../../../utils/color';
import { formatDate } from '../../../utils/formatTime';
import { addDaysToDate, countDaysBetween } from '../../../utils/localTime';
import { getWeekStart } from '../../../utils/weekdays';
import { formatDayStatus, getDayStatus } from './dayStatus';

// Seven labels share the width of the card.
const MAX_LABEL_FONT_SCALE = 1.4;

/** Returns the dates from the week of `firstDate` through the week of `lastDate`, one array per week. */
function getWeeks(firstDate, lastDate) {
    const firstMonday = getWeekStart(firstDate);
    const weekCount = Math.floor(countDaysBetween(firstMonday, lastDate) / DAYS_PER_WEEK) + 1;
    return Array.from({ length: weekCount }, (_week, weekIndex) =>
        WEEKDAY_NAMES.map((_name, dayIndex) => addDaysToDate(firstMonday, weekIndex * DAYS_PER_WEEK + dayIndex)),
    );
}

function getTileAppearance(day, color) {
    const { accent, tint, ink } = getColorPalette(color);
    return {
        complete: { icon: 'check', backgroundColor: accent, foregroundColor: ink },
        missed: { icon: 'x', backgroundColor: tint, foregroundColor: accent },
        excused: { icon: 'umbrella', backgroundColor: COLORS.glassStrong, foregroundColor: COLORS.text },
        empty: { icon: 'minus', backgroundColor: COLORS.glass, foregroundColor: COLORS.textSecondary },
    }[getDayStatus(day)];
}

function CellLabel(textProps) {
    return (
        <ThemedText
            variant="section"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
            {...textProps}
        />
    );
}

function DayCell({ day, color, onPress }) {
    const { icon, backgroundColor, foregroundColor } = getTileAppearance(day, color);
    return (
        <Touchable
            aria-label={`${formatDate(day.local_date)}: ${formatDayStatus(day)}`}
            onPress={onPress}
            style={styles.cell}
        >
            <View style={[styles.tile, { backgroundColor }]}>
                <CellLabel color={foregroundColor}>{formatDate(day.local_date, 'd')}</CellLabel>
                <Icon name={icon} size={14} color={foregroundColor} />
            </View>
        </Touchable>
    );
}

/** A calendar of the non-empty `days`, oldest first. The other dates of their weeks are blank tiles. */
export default function HistoryGrid({ days, color, onSelectDate }) {
    function renderDate(date) {
        const day = days.find(({ local_date }) => local_date === date);
        if (day) return <DayCell key={date} day={day} color={color} onPress={() => onSelectDate(date)} />;
        return (
            <View key={date} style={styles.cell}>
                <View style={[styles.tile, styles.blankTile]} />
            </View>
        );
    }

    return (
        <Card isPadded={false} style={styles.grid}>
            <View aria-hidden style={styles.week}>
                {WEEKDAY_NAMES.map((name) => (
                    <View key={name} style={styles.weekday}>
                        <CellLabel>{name[0]}</CellLabel>
                    </View>
                ))}
            </View>
            {getWeeks(days[0].local_date, days.at(-1).local_date).map((dates) => (
                <View key={dates[0]} style={styles.week}>
                    {dates.map(renderDate)}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    // More side padding would make a cell narrower than a touch target in a window 360 wide.
    grid: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
    week: { flexDirection: 'row' },
    weekday: { flex: 1, alignItems: 'center', paddingBottom: SPACING.xs },
    cell: { flex: 1, minHeight: SIZES.touchTarget, padding: 3 },
    tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
    blankTile: { borderWidth: 1, borderColor: COLORS.border },
    label: { letterSpacing: 0 },
});
