import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../constants/theme';

/** `progress` is clamped to the range 0 to 1. */
export default function ProgressBar({ label, progress, color = COLORS.accentText, style }) {
    const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, borderRadius: RADII.capsule, backgroundColor: COLORS.glassStrong },
    bar: { height: '100%', borderRadius: RADII.capsule },
});
