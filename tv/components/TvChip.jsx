import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../constants/theme';
import { scaleLength } from '../scale';

export default function TvChip({ style, ...props }) {
    return <View style={[styles.chip, style]} {...props} />;
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: scaleLength(6),
        height: scaleLength(50),
        paddingHorizontal: scaleLength(16),
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.border,
    },
});
