import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '../constants/theme';

/** An elliptical glow from the top edge of its parent. `centerX` and `radiusX` are fractions of the parent's width. */
export default function SkyGlow({ height, color = COLORS.glow, opacity = 0.5, centerX = 0.5, radiusX = 0.75 }) {
    const gradientId = useId();
    return (
        <View aria-hidden style={[styles.frame, { height }]}>
            <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient
                        id={gradientId}
                        gradientUnits="userSpaceOnUse"
                        gradientTransform={`matrix(${radiusX} 0 0 1 ${centerX} 0)`}
                        cx="0"
                        cy="0"
                        fx="0"
                        fy="0"
                        r="1"
                    >
                        <Stop offset="0" stopColor={color} stopOpacity={opacity} />
                        <Stop offset="0.55" stopColor={color} stopOpacity={opacity / 3} />
                        <Stop offset="1" stopColor={color} stopOpacity="0" />
                    </RadialGradient>
                </Defs>
                <Rect width="1" height="1" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
