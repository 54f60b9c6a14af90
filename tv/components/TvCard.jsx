import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { applyOpacity } from '../../utils/color';
import { scaleLength } from '../scale';

const RADIUS = scaleLength(32);

const Tint = memo(function Tint({ color }) {
    return <LinearGradient colors={[applyOpacity(color, 0.13), applyOpacity(color, 0)]} style={styles.tint} />;
});

/** A glass card. `tintColor` adds a gradient from its top edge. */
export default function TvCard({ tintColor, style, children, ...props }) {
    return (
        <View style={[styles.card, style]} {...props}>
            {tintColor && <Tint color={tintColor} />}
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
