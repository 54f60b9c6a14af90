import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import ThemedText from '../../components/phone/ThemedText';
import Touchable from '../../components/phone/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useWeather } from '../../hooks/useWeather';
import ForecastSheet from './ForecastSheet';

export default function WeatherChip() {
    const weather = useWeather();
    const [isOpen, setIsOpen] = useState(false);
    if (!weather) return null;

    return (
        <>
            <Touchable
                aria-label={`Weather: ${weather.temperature}, ${weather.description}. Updated ${weather.age}`}
                onPress={() => setIsOpen(true)}
                style={styles.chip}
            >
                <EmojiImage emoji={weather.emoji} size={26} />
                <View>
                    <ThemedText variant="bodyStrong">{weather.temperature}</ThemedText>
                    {weather.isStale && (
                        <ThemedText variant="caption" color={COLORS.warning}>
                            {weather.age}
                        </ThemedText>
                    )}
                </View>
            </Touchable>
            {isOpen && <ForecastSheet weather={weather} onClose={() => setIsOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: SIZES.touchTarget,
        paddingVertical: 2,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.lg,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.border,
    },
});
