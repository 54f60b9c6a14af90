import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import EmojiImage from '../../components/EmojiImage';
import { COLORS, MOTION, RADII } from '../../constants/theme';
import { applyOpacity } from '../../utils/color';
import { CANVAS, scaleLength } from '../scale';
import TvText from './TvText';
import { useTimeout } from './useTimeout';

const VISIBLE_DURATION_MS = 3000;

const ENTER_ANIMATION = {
    animationName: { from: { opacity: 0, transform: [{ scale: 0.8 }] }, to: { opacity: 1, transform: [{ scale: 1 }] } },
    animationDuration: MOTION.sheetMs,
    animationTimingFunction: 'ease-out',
};

/** A short message over the top bar that takes no focus and calls `onClose` by itself. */
export default function TvToast({ emoji, title, detail, color = COLORS.accentText, onClose }) {
    const isMotionReduced = useReducedMotion();
    useTimeout(onClose, VISIBLE_DURATION_MS);
    useEffect(() => AccessibilityInfo.announceForAccessibility(`${title} ${detail}`), [title, detail]);

    const colorStyle = { borderColor: color, boxShadow: `0 0 ${scaleLength(60)}px ${applyOpacity(color, 0.35)}` };
    return (
        <View style={styles.frame}>
            <Animated.View role="alert" style={[styles.toast, colorStyle, !isMotionReduced && ENTER_ANIMATION]}>
                <EmojiImage emoji={emoji} size={scaleLength(84)} />
                <View style={styles.text}>
                    <TvText variant="headline" numberOfLines={1}>
                        {title}
                    </TvText>
                    <TvText color={color} numberOfLines={1}>
                        {detail}
                    </TvText>
                </View>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        position: 'absolute',
        top: scaleLength(CANVAS.marginY),
        left: 0,
        right: 0,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: scaleLength(22),
        height: scaleLength(128),
        minWidth: scaleLength(480),
        maxWidth: scaleLength(1100),
        paddingLeft: scaleLength(32),
        paddingRight: scaleLength(48),
        borderRadius: RADII.capsule,
        borderWidth: scaleLength(3),
        backgroundColor: COLORS.surfaceRaised,
    },
    text: { flexShrink: 1 },
});
