import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import Icon from '../Icon';
import Choice from './Choice';
import ThemedText from './ThemedText';

const MAX_UNSTACKED_LABEL_LENGTH = 2;

/** `options` are `{ value, label, icon? }`. With large text, segments that hold words are stacked. */
export default function SegmentedControl({ label, options, value, onChange }) {
    const isStacked = useIsLargeText() && options.some((option) => option.label.length > MAX_UNSTACKED_LABEL_LENGTH);
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, isStacked && styles.stacked]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = isSelected ? COLORS.text : COLORS.textSecondary;
                return (
                    <Choice
                        key={option.value}
                        label={option.label}
                        isSelected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, !isStacked && styles.equalWidth, isSelected && styles.selected]}
                    >
                        {option.icon && <Icon name={option.icon} size={15} color={color} />}
                        <ThemedText variant="label" color={color} align="center">
                            {option.label}
                        </ThemedText>
                    </Choice>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        padding: 3,
        borderWidth: 1,
        borderColor: COLORS.border,
        borderRadius: RADII.sheet,
        backgroundColor: COLORS.glass,
    },
    stacked: { flexDirection: 'column' },
    segment: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: SIZES.touchTarget,
        paddingHorizontal: SPACING.xs,
        borderWidth: 1,
        borderColor: COLORS.transparent,
        borderRadius: RADII.capsule,
    },
    equalWidth: { flex: 1 },
    selected: { borderColor: COLORS.outline, backgroundColor: COLORS.glassStrong },
});
