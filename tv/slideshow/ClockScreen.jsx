import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import SkyGlow from '../../components/SkyGlow';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { formatDate } from '../../utils/formatTime';
import NextEventLine from '../agenda/NextEventLine';
import TvText from '../components/TvText';
import { CANVAS, scaleLength } from '../scale';
import CurrentWeather from '../weather/CurrentWeather';
import BurnInDrift from './BurnInDrift';
import IdleClock from './IdleClock';
import NextTaskChips from './NextTaskChips';

/** The idle screen of a household without photos. */
function ClockScreen() {
    const date = useHouseholdTime((time) => time.date);
    return (
        <View testID="clock-screen" style={styles.screen}>
            <SkyGlow height={scaleLength(760)} opacity={0.38} />
            <BurnInDrift radius={16} style={styles.content}>
                <View style={styles.clock}>
                    <IdleClock fontSize={280} />
                    <TvText variant="title">{formatDate(date)}</TvText>
                </View>
                <CurrentWeather />
                <NextEventLine />
                <NextTaskChips style={styles.chips} />
            </BurnInDrift>
        </View>
    );
}

export default memo(ClockScreen);

const styles = StyleSheet.create({
    screen: { flex: 1, paddingHorizontal: scaleLength(CANVAS.marginX) },
    content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: scaleLength(40) },
    clock: { alignItems: 'center' },
    chips: { justifyContent: 'center' },
});
