import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatClockTime, formatDate } from '../../utils/formatTime';
import OfflineBadge from '../completion-queue/OfflineBadge';
import TvText from '../components/TvText';
import { CANVAS, scaleLength } from '../scale';
import CurrentWeather from '../weather/CurrentWeather';
import { TOP_BAR_HEIGHT } from './dashboardLayout';

const MemoizedWeather = memo(CurrentWeather);

const DateAndTime = memo(function DateAndTime() {
    const { household } = useSnapshot();
    const { date, minuteOfDay } = useHouseholdTime();
    const time = formatClockTime(minuteOfDay, household.clock_format);
    const [digits, dayPeriod] = time.split(' ');
    return (
        <View accessible aria-label={`${time}, ${formatDate(date)}`} style={styles.dateAndTime}>
            <View style={styles.time}>
                <TvText variant="clock">{digits}</TvText>
                {dayPeriod && (
                    <TvText variant="label" color={COLORS.textSecondary}>
                        {dayPeriod}
                    </TvText>
                )}
            </View>
            <View>
                <TvText variant="headline">{formatDate(date, 'EEEE')}</TvText>
                <TvText color={COLORS.textSecondary}>{formatDate(date, 'd MMMM')}</TvText>
            </View>
        </View>
    );
});

/** The clock, the screen's `topControl` and the weather, above a row of `children`. */
export default function TopBarLayout({ topControl, isHidden = false, children }) {
    return (
        <View style={[styles.screen, isHidden && styles.hidden]}>
            <View style={styles.topBar}>
                <View style={styles.start}>
                    <DateAndTime />
                </View>
                <View style={styles.center}>
                    {topControl}
                    <OfflineBadge />
                </View>
                <View style={styles.end}>
                    <MemoizedWeather />
                </View>
            </View>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, paddingHorizontal: scaleLength(CANVAS.marginX), paddingVertical: scaleLength(CANVAS.marginY) },
    hidden: { display: 'none' },
    topBar: {
        flexDirection: 'row',
        alignItems: 'center',
        height: scaleLength(TOP_BAR_HEIGHT),
        paddingBottom: scaleLength(16),
    },
    start: { flex: 1, alignItems: 'flex-start' },
    center: { alignItems: 'center', gap: scaleLength(10) },
    end: { flex: 1, alignItems: 'flex-end' },
    dateAndTime: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(26) },
    time: { flexDirection: 'row', alignItems: 'baseline', gap: scaleLength(8) },
    content: { flex: 1, flexDirection: 'row' },
});
