import { StyleSheet, View } from 'react-native';

import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatClockTime } from '../../utils/formatTime';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

const PERIOD_SIZE_RATIO = 0.28;

function createSizeStyle(fontSize) {
    const size = scaleLength(fontSize);
    return { fontSize: size, lineHeight: size * 1.06, letterSpacing: size * -0.03 };
}

/** The household's time, with digits of `fontSize` canvas pixels and a smaller "am" or "pm". */
export default function IdleClock({ fontSize, color }) {
    const clockFormat = useSnapshot().household.clock_format;
    const time = useHouseholdTime(({ minuteOfDay }) => formatClockTime(minuteOfDay, clockFormat));
    const [digits, period] = time.split(' ');

    return (
        <View accessible aria-label={time} style={styles.row}>
            <TvText variant="clock" color={color} style={createSizeStyle(fontSize)}>
                {digits}
            </TvText>
            {period && (
                <TvText variant="headline" color={color} style={createSizeStyle(fontSize * PERIOD_SIZE_RATIO)}>
                    {period}
                </TvText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'baseline', gap: scaleLength(12) },
});
