import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { applyOpacity } from '../../utils/color';
import { scaleLength } from '../scale';

const RADIUS = scaleLength(32);

/** A glass card. `tintColor` adds a gradient from its top edge. */
export default function TvCard({ tintColor, style, children, ...props }) {
    return (
        <View style={[styles.card, style]} {...props}>
            {tintColor && (
                <LinearGradient
                    colors={[applyOpacity(tintColor, 0.13), applyOpacity(tintColor, 0)]}
                    style={styles.tint}
                />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS, borderWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.glass },
    tint: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: scaleLength(340),
        maxHeight: '100%',
        borderRadius: RADIUS,
    },
});
