import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { COLORS, RADII, SPACING } from '../../constants/theme';

const PULSE_DURATION_MS = 800;

/** A column of `count` pulsing placeholders. `style` and `itemStyle` can lay them out as a grid. */
export default function Skeleton({ count = 3, height = 84, style, itemStyle }) {
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.column, style, pulseStyle]}>
            {Array.from({ length: count }, (_, index) => (
                <View key={index} style={[styles.item, { height }, itemStyle]} />
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    column: { gap: SPACING.md },
    item: { borderRadius: RADII.card, backgroundColor: COLORS.border },
});
