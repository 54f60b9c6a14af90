import { memo, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import EmojiImage from '../../components/EmojiImage';
import { scaleLength } from '../scale';

const STAR_SIZE = 56;
const STAR_SPACING = 44;
const FLIGHT_DURATION_MS = 440;
const STAGGER_MS = 40;

function measureCenter(view) {
    return new Promise((resolve) => {
        view.measureInWindow((x, y, width, height) => resolve({ x: x + width / 2, y: y + height / 2 }));
    });
}

function createKeyframe({ x, y, scale, opacity }) {
    return { opacity, transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

function createAnimation({ rowOffset, starDelta }, index) {
    const x = rowOffset.x + (index - (Math.abs(starDelta) - 1) / 2) * scaleLength(STAR_SPACING);
    return {
        animationName: {
            from: createKeyframe({ x, y: rowOffset.y, scale: 0.4, opacity: 0 }),
            '25%': createKeyframe({ x, y: rowOffset.y * 0.9, scale: 1.3, opacity: 1 }),
            '90%': createKeyframe({ x: 0, y: 0, scale: 0.8, opacity: 1 }),
            to: createKeyframe({ x: 0, y: 0, scale: 0.5, opacity: 0 }),
        },
        animationDirection: starDelta > 0 ? 'normal' : 'reverse',
        animationDuration: FLIGHT_DURATION_MS,
        animationDelay: index * STAGGER_MS,
        animationTimingFunction: 'ease-in-out',
    };
}

/**
 * Animates stars between a task's row and the center of its parent, the star counter. `ref` gets
 * `launchStars(rowView, starDelta)`; a negative `starDelta` flies them from the counter back to the row.
 */
function StarFlight({ ref }) {
    const anchorRef = useRef(null);
    const isMotionReduced = useReducedMotion();
    const [flight, setFlight] = useState(null);

    useImperativeHandle(ref, () => ({
        async launchStars(rowView, starDelta) {
            if (isMotionReduced || starDelta === 0) return;
            // The completed row is painted first.
            await new Promise(requestAnimationFrame);
            if (!anchorRef.current) return;
            const [row, counter] = await Promise.all([rowView, anchorRef.current].map(measureCenter));
            const rowOffset = { x: row.x - counter.x, y: row.y - counter.y };
            setFlight((previous) => ({ id: (previous?.id ?? 0) + 1, rowOffset, starDelta }));
        },
    }));

    // A star is transparent outside its animation, and the next flight replaces it.
    return (
        <View ref={anchorRef} collapsable={false} style={styles.anchor}>
            {Array.from({ length: Math.abs(flight?.starDelta ?? 0) }, (_, index) => (
                <Animated.View
                    key={`${flight.id}:${index}`}
                    testID="flying-star"
                    style={[styles.star, createAnimation(flight, index)]}
                >
                    <EmojiImage emoji="⭐" size={scaleLength(STAR_SIZE)} />
                </Animated.View>
            ))}
        </View>
    );
}

export default memo(StarFlight);

const styles = StyleSheet.create({
    anchor: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    star: { position: 'absolute', opacity: 0 },
});
