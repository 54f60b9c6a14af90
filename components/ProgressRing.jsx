import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '../constants/theme';

/** Draws `progress` (0 to 1) clockwise from the top, around its centered children. */
export default function ProgressRing({ size, progress, color, fill = 'none', strokeWidth = size / 12, children }) {
    const center = size / 2;
    const radius = center - strokeWidth / 2;
    const circumference = 2 * Math.PI * radius;
    const circle = { cx: center, cy: center, r: radius, strokeWidth };
    return (
        <View style={[styles.frame, { width: size, height: size }]}>
            <View aria-hidden style={styles.ring}>
                <Svg width={size} height={size}>
                    <Circle {...circle} fill={fill} stroke={COLORS.glassStrong} />
                    {progress > 0 && (
                        <Circle
                            {...circle}
                            fill="none"
                            stroke={color}
                            strokeLinecap="round"
                            strokeDasharray={[circumference * progress, circumference]}
                        />
                    )}
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
