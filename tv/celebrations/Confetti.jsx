import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { COLOR_PRESETS } from '../../constants/theme';
import { CANVAS, scaleLength } from '../scale';

const PIECE_COUNT = 28;
const DURATION_MS = 1700;

function createKeyframe({ x, y, degrees, opacity }) {
    return {
        opacity,
        transform: [{ translateX: scaleLength(x) }, { translateY: scaleLength(y) }, { rotate: `${degrees}deg` }],
    };
}

// The remainders spread the pieces unevenly without a random source.
const PIECE_STYLES = Array.from({ length: PIECE_COUNT }, (_, index) => {
    const x = (index / (PIECE_COUNT - 1) - 0.5) * 1400;
    const y = 320 + ((index * 5) % 7) * 70;
    const degrees = (index % 2 === 0 ? 1 : -1) * (300 + (index % 5) * 90);
    return {
        backgroundColor: COLOR_PRESETS[index % COLOR_PRESETS.length].color,
        animationName: {
            from: createKeyframe({ x: x / 5, y: 0, degrees: 0, opacity: 1 }),
            '70%': createKeyframe({ x: x * 0.9, y: y * 0.7, degrees: degrees * 0.7, opacity: 1 }),
            to: createKeyframe({ x, y, degrees, opacity: 0 }),
        },
        animationDuration: DURATION_MS,
        animationDelay: (index % 4) * 90,
        animationTimingFunction: 'linear',
    };
});

/** One burst of confetti from the top center of the screen. */
function Confetti() {
    if (useReducedMotion()) return null;
    return (
        <View aria-hidden style={styles.origin}>
            {PIECE_STYLES.map((pieceStyle, index) => (
                <Animated.View key={index} style={[styles.piece, pieceStyle]} />
            ))}
        </View>
    );
}

export default memo(Confetti);

const styles = StyleSheet.create({
    origin: { position: 'absolute', top: scaleLength(120), left: scaleLength(CANVAS.width / 2), pointerEvents: 'none' },
    piece: {
        position: 'absolute',
        width: scaleLength(16),
        height: scaleLength(28),
        borderRadius: scaleLength(4),
        opacity: 0,
    },
});
