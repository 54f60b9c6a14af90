import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { useWeather } from '../../hooks/useWeather';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

export default function WeatherLine() {
    const weather = useWeather();
    if (!weather) return null;

    const footnote = [`Updated ${weather.age}`, weather.credit?.text].filter(Boolean).join(' · ');
    return (
        <View accessible style={styles.row}>
            <EmojiImage emoji={weather.emoji} size={scaleLength(56)} />
            <View>
                <TvText variant="lead" style={styles.summary}>
                    {weather.temperature} {weather.description}
                </TvText>
                <TvText variant="caption" style={styles.footnote}>
                    {footnote}
                </TvText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(12) },
    summary: { lineHeight: scaleLength(38) },
    footnote: { opacity: 0.85 },
});
