import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';

export const inputStyles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: SIZES.input,
        paddingHorizontal: SPACING.lg,
        borderWidth: 1,
        borderColor: COLORS.border,
        borderRadius: RADII.input,
        backgroundColor: COLORS.glass,
    },
    focused: { borderColor: COLORS.accent },
    invalid: { borderColor: COLORS.error },
});
