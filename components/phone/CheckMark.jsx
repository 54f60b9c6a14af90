import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import Icon from '../Icon';

/** An empty ring, or a filled circle with a check. The control around it carries the accessible state. */
export default function CheckMark({ isChecked, color = COLORS.accentText, size = 28 }) {
    const { accent, ink } = getColorPalette(color);
    const fill = isChecked && { backgroundColor: accent, borderColor: accent };
    return (
        <View style={[styles.circle, { width: size, height: size }, fill]}>
            {isChecked && <Icon name="check" size={size * 0.62} color={ink} />}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: COLORS.outline,
        borderRadius: RADII.capsule,
    },
});
