import { StyleSheet, View } from 'react-native';

import { RADII } from '../constants/theme';
import { getColorPalette } from '../utils/color';

/** A rounded mark with one segment for each of `colors`. `style` gives its size. */
export default function ColorBar({ colors, style }) {
    return (
        <View style={[styles.bar, style]}>
            {colors.map((color) => (
                <View key={color} style={[styles.segment, { backgroundColor: getColorPalette(color).accent }]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderRadius: RADII.capsule, overflow: 'hidden' },
    segment: { flex: 1 },
});
