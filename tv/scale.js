import { Dimensions } from 'react-native';

export const CANVAS = { width: 1920, height: 1080, marginX: 96, marginY: 54 };

function getScaleFactor({ width, height }) {
    return Math.min(width / CANVAS.width, height / CANVAS.height);
}

// Style sheets use the factor at module load. TvCanvas compensates for a later change of the window's size.
const SCALE_FACTOR = getScaleFactor(Dimensions.get('window'));

/** Converts a `length` on the 1920x1080 canvas to layout units. Android TV reports 960x540, and tvOS 1920x1080. */
export function scaleLength(length) {
    return length * SCALE_FACTOR;
}

/** Returns the ratio that fits the canvas to `windowSize`: 1 until the window changes size. */
export function getResizeRatio(windowSize) {
    return getScaleFactor(windowSize) / SCALE_FACTOR;
}
