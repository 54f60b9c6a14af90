import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { COLORS } from '../../constants/theme';
import { useWeather } from '../../hooks/useWeather';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

export default function CurrentWeather() {
    const weather = useWeather();
    if (!weather) return null;

    const { today, credit } = weather;
    return (
        <View accessible testID="current-weather" style={styles.row}>
            <EmojiImage emoji={weather.emoji} size={scaleLength(104)} />
            <TvText variant="display">{weather.temperature}</TvText>
            <View style={styles.details}>
                <TvText variant="label" numberOfLines={1}>
                    {weather.description}
                </TvText>
                {today && (
                    <TvText variant="caption" color={COLORS.textSecondary} numberOfLines={1}>
                        High {today.high} · Low {today.low}
                    </TvText>
                )}
                <TvText variant="caption" color={weather.isStale ? COLORS.warning : COLORS.textSecondary}>
                    Updated {weather.age}
                </TvText>
                {credit && (
                    <TvText variant="caption" color={COLORS.textSecondary} numberOfLines={1}>
                        {credit.text}
                    </TvText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(18), maxWidth: scaleLength(560) },
    details: { flexShrink: 1, marginLeft: scaleLength(8) },
});
