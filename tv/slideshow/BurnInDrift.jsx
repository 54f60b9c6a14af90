import { PixelRatio, View } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { scaleLength } from '../scale';

const STEP_MS = 3 * MINUTE_MS;
const STEP_COUNT = 20;

/** Moves `children` in steps around a circle of `radius` canvas pixels, once an hour, against screen burn-in. */
export default function BurnInDrift({ radius = 6, style, children, ...viewProps }) {
    const stepIndex = useHouseholdTime(({ nowMs }) => Math.floor(nowMs / STEP_MS) % STEP_COUNT);
    const angle = (2 * Math.PI * stepIndex) / STEP_COUNT;
    // Whole pixels keep text sharp.
    const toOffset = (factor) => PixelRatio.roundToNearestPixel(scaleLength(radius * factor));
    const transform = [{ translateX: toOffset(Math.cos(angle)) }, { translateY: toOffset(Math.sin(angle)) }];

    return (
        <View style={[style, { transform }]} {...viewProps}>
            {children}
        </View>
    );
}
