import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import Card from '../../../components/phone/Card';
import ThemedText from '../../../components/phone/ThemedText';
import Touchable from '../../../components/phone/Touchable';
import { HISTORY_DAY_COUNT } from '../../../constants/limits';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { getColorPalette } from '../../../utils/color';
import { formatDate } from '../../../utils/formatTime';
import { addDaysToDate } from '../../../utils/localTime';
import { formatDayStatus, getDayStatus } from './dayStatus';

const COLUMN_COUNT = 10;
const TILE_SIZE = 26;

function getTileAppearance(day, color) {
    const { accent, tint, ink } = getColorPalette(color);
    return {
        complete: { icon: 'check', backgroundColor: accent, iconColor: ink },
        missed: { icon: 'x', backgroundColor: tint, iconColor: accent },
        excused: { icon: 'umbrella', backgroundColor: COLORS.glassStrong, iconColor: COLORS.text },
        empty: { icon: 'minus', backgroundColor: COLORS.glass, iconColor: COLORS.textSecondary },
    }[getDayStatus(day)];
}

function DayCell({ day, color, onPress }) {
    const { icon, backgroundColor, iconColor } = getTileAppearance(day, color);
    return (
        <Touchable
            aria-label={`${formatDate(day.local_date)}: ${formatDayStatus(day)}`}
            onPress={onPress}
            style={styles.cell}
        >
            <View style={[styles.tile, { backgroundColor }]}>
                <Icon name={icon} size={14} color={iconColor} />
            </View>
            <ThemedText variant="caption" maxFontSizeMultiplier={1.4} style={styles.dayNumber}>
                {formatDate(day.local_date, 'd')}
            </ThemedText>
        </Touchable>
    );
}

/** The 30 dates before `today`. A date without an entry in `days` precedes the member and is a blank tile. */
export default function HistoryGrid({ days, today, color, onSelectDate }) {
    const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
        addDaysToDate(today, index - HISTORY_DAY_COUNT),
    );
    return (
        <Card isPadded={false} style={styles.grid}>
            {dates.map((date) => {
                const day = days.find(({ local_date }) => local_date === date);
                return day ? (
                    <DayCell key={date} day={day} color={color} onPress={() => onSelectDate(date)} />
                ) : (
                    <View key={date} style={styles.cell}>
                        <View style={[styles.tile, styles.blankTile]} />
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm, paddingTop: SPACING.md },
    cell: { alignItems: 'center', width: `${100 / COLUMN_COUNT}%`, minHeight: SIZES.touchTarget + 2 },
    tile: { alignItems: 'center', justifyContent: 'center', width: TILE_SIZE, height: TILE_SIZE, borderRadius: 9 },
    blankTile: { borderWidth: 1, borderColor: COLORS.border },
    dayNumber: { fontSize: 11, lineHeight: 16 },
});
