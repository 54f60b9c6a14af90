import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { applyOpacity } from '../../utils/color';
import AccentFill from '../AccentFill';
import Touchable from './Touchable';

/** A glass card. `tintColor` adds a gradient of that color from the left; `onPress` makes it a button. */
export default function Card({ tintColor, onPress, isPadded = true, style, children, ...props }) {
    const Container = onPress ? Touchable : View;
    return (
        <Container {...(onPress && { onPress })} style={[styles.card, isPadded && styles.padded, style]} {...props}>
            {tintColor && <AccentFill colors={[applyOpacity(tintColor, 0.14), applyOpacity(tintColor, 0)]} />}
            {children}
        </Container>
    );
}

const styles = StyleSheet.create({
    card: {
        backgroundColor: COLORS.glass,
        borderWidth: 1,
        borderColor: COLORS.border,
        borderRadius: RADII.card,
        overflow: 'hidden',
    },
    padded: { padding: SPACING.lg },
});
