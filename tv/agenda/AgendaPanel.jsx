import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { COLORS } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { getAgendaDays } from '../../utils/agenda';
import { formatRelativeDate } from '../../utils/formatTime';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import DayForecast from '../weather/DayForecast';
import LaterEventRow from './LaterEventRow';
import { EMPTY_TODAY_HEIGHT, fitAgendaDays, LINE_HEIGHT } from './panelLayout';
import TodayEventRow from './TodayEventRow';

const PANEL_DAY_COUNT = 4;

function DayHeading({ title, children }) {
    return (
        <View style={styles.heading}>
            <TvText variant="section" role="heading" color={COLORS.textSecondary}>
                {title}
            </TvText>
            {children}
        </View>
    );
}

function NoteLine({ children }) {
    return (
        <TvText variant="caption" color={COLORS.textSecondary} style={styles.note}>
            {children}
        </TvText>
    );
}

/** Today and the next three days. It is not focusable. */
export default function AgendaPanel() {
    const time = useHouseholdTime();
    const { today, laterDays } = fitAgendaDays(getAgendaDays(useSnapshot(), time, PANEL_DAY_COUNT));

    return (
        <View testID="agenda-panel" style={styles.panel}>
            <DayHeading title="Today" />
            {today.entries.map((entry) => (
                <TodayEventRow key={entry.key} entry={entry} />
            ))}
            {today.overflowLabel && <NoteLine>{today.overflowLabel}</NoteLine>}
            {today.entries.length === 0 && (
                <View style={styles.emptyToday}>
                    <EmojiImage emoji="🎈" size={scaleLength(104)} />
                    <TvText variant="label">Nothing planned today</TvText>
                </View>
            )}
            <View style={styles.divider} />
            {laterDays.map(({ date, entries, overflowLabel }) => (
                <View key={date} testID={`agenda-day-${date}`} style={styles.laterDay}>
                    <DayHeading title={formatRelativeDate(date, time.date, 'EEEE')}>
                        <DayForecast date={date} />
                    </DayHeading>
                    {entries.map((entry) => (
                        <LaterEventRow key={entry.key} entry={entry} />
                    ))}
                    {overflowLabel && <NoteLine>{overflowLabel}</NoteLine>}
                    {entries.length === 0 && <NoteLine>Nothing planned</NoteLine>}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        flex: 1,
        paddingHorizontal: scaleLength(28),
        paddingVertical: scaleLength(24),
        borderRadius: scaleLength(32),
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.glass,
        overflow: 'hidden',
    },
    heading: { height: scaleLength(42), flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    note: { lineHeight: scaleLength(LINE_HEIGHT) },
    emptyToday: {
        height: scaleLength(EMPTY_TODAY_HEIGHT),
        alignItems: 'center',
        justifyContent: 'center',
        gap: scaleLength(16),
    },
    divider: { height: 1, marginTop: scaleLength(14), backgroundColor: COLORS.border },
    laterDay: { marginTop: scaleLength(14) },
});
