import { Dimensions } from 'react-native';

export const CANVAS = { width: 1920, height: 1080, marginX: 96, marginY: 54 };

// A TV's window never changes size, so style sheets can use the factor at module load.
const { width, height } = Dimensions.get('window');
const SCALE_FACTOR = Math.min(width / CANVAS.width, height / CANVAS.height);

/** Converts a `length` on the 1920x1080 canvas to layout units. Android TV reports 960x540, and tvOS 1920x1080. */
export function scaleLength(length) {
    return length * SCALE_FACTOR;
}
