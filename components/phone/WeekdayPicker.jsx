import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES } from '../../constants/theme';
import { WEEKDAY_NAMES } from '../../constants/weekdays';
import { getColorPalette } from '../../utils/color';
import { hasWeekday } from '../../utils/weekdays';
import Choice from './Choice';
import ThemedText from './ThemedText';

/** `value` is a bitmask of weekdays, from Monday = 1 to Sunday = 64. */
export default function WeekdayPicker({ label, value, onChange, color = COLORS.accentText }) {
    const { accent, ink } = getColorPalette(color);
    return (
        <View role="group" aria-label={label} style={styles.row}>
            {WEEKDAY_NAMES.map((name, index) => {
                const isSelected = hasWeekday(value, index);
                return (
                    <Choice
                        key={name}
                        role="checkbox"
                        label={name}
                        isSelected={isSelected}
                        onPress={() => onChange(value ^ (1 << index))}
                        style={styles.target}
                    >
                        <View style={[styles.day, isSelected && { backgroundColor: accent }]}>
                            <ThemedText variant="label" color={isSelected ? ink : COLORS.textSecondary}>
                                {name[0]}
                            </ThemedText>
                        </View>
                    </Choice>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    target: { flexShrink: 1, width: SIZES.touchTarget, height: SIZES.touchTarget, padding: 2 },
    day: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.border,
    },
});
