import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES } from '../../constants/theme';
import AccentFill from '../AccentFill';
import Icon from '../Icon';
import Touchable from './Touchable';

/** A round button. `label` is its accessible name; `variant` is glass, primary or plain. */
export default function IconButton({ icon, label, variant = 'glass', color = COLORS.text, style, ...props }) {
    return (
        <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
            {variant === 'primary' && <AccentFill />}
            <Icon name={icon} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        width: SIZES.touchTarget,
        height: SIZES.touchTarget,
        borderRadius: RADII.capsule,
        overflow: 'hidden',
    },
    glass: { backgroundColor: COLORS.border },
});
