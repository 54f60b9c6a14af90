import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { useWeather } from '../../hooks/useWeather';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

/** The icon and the high for `date`, or nothing when the forecast lacks that date. */
export default function DayForecast({ date }) {
    const day = useWeather()?.days.find((candidate) => candidate.date === date);
    if (!day) return null;

    return (
        <View accessible aria-label={`${day.description}, high ${day.high}`} style={styles.row}>
            <EmojiImage emoji={day.emoji} size={scaleLength(34)} />
            <TvText variant="caption">{day.high}</TvText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(8) },
});
