import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { COLORS, GRADIENTS } from '../constants/theme';

const STAR_PATH = 'M50 18.5l5.6 12.3 13.4 1.5-10 9.1 2.8 13.3L50 48l-11.8 6.7L41 41.4l-10-9.1 13.4-1.5z';
const NEST_PATH = 'M23 57c3 14 14 21 27 21s24-7 27-21M34 62c4 4.5 9 7 16 7s12-2.5 16-7';

export default function BrandMark({ size }) {
    const gradientId = useId();
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                        {GRADIENTS.brand.map((color, index) => (
                            <Stop key={color} offset={index / (GRADIENTS.brand.length - 1)} stopColor={color} />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect width="100" height="100" rx="26" fill={`url(#${gradientId})`} />
                <Path d={STAR_PATH} fill={COLORS.star} stroke={COLORS.star} strokeWidth="3" strokeLinejoin="round" />
                <Path d={NEST_PATH} fill="none" stroke={COLORS.white} strokeWidth="4.5" strokeLinecap="round" />
            </Svg>
        </View>
    );
}
