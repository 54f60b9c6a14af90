import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { applyOpacity } from '../../utils/color';
import { formatDate } from '../../utils/formatTime';
import NextEventLine from '../agenda/NextEventLine';
import TvText from '../components/TvText';
import { CANVAS, scaleLength } from '../scale';
import BurnInDrift from './BurnInDrift';
import IdleClock from './IdleClock';
import NextTaskChips from './NextTaskChips';
import WeatherLine from './WeatherLine';

// Behind the text, the scrim darkens a white photo enough for a contrast of 4.5:1.
const SCRIM_COLORS = [0, 0.1, 0.36, 0.62, 0.82].map((opacity) => applyOpacity(COLORS.black, opacity));
const SCRIM_LOCATIONS = [0, 0.16, 0.35, 0.52, 1];

function PhotoOverlay() {
    const date = useHouseholdTime((time) => time.date);
    return (
        <>
            <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.scrim} />
            <BurnInDrift style={styles.content}>
                <View style={styles.summary}>
                    <View style={styles.clockRow}>
                        <IdleClock fontSize={164} />
                        <View style={styles.dateColumn}>
                            <TvText variant="headline">{formatDate(date)}</TvText>
                            <WeatherLine />
                        </View>
                    </View>
                    <NextEventLine />
                </View>
                <NextTaskChips style={styles.chips} />
            </BurnInDrift>
        </>
    );
}

export default memo(PhotoOverlay);

const styles = StyleSheet.create({
    scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: scaleLength(540) },
    content: {
        position: 'absolute',
        left: scaleLength(CANVAS.marginX),
        right: scaleLength(CANVAS.marginX),
        bottom: scaleLength(CANVAS.marginY),
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: scaleLength(40),
    },
    summary: { maxWidth: scaleLength(1150) },
    clockRow: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(32) },
    dateColumn: { flexShrink: 1, gap: scaleLength(4) },
    chips: { flex: 1, justifyContent: 'flex-end' },
});
