import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { PAIRING_CODE_LENGTH } from '../../constants/limits';
import { COLORS, SPACING } from '../../constants/theme';
import { normalizeCode } from '../../utils/normalizeCode';
import { inputStyles } from './inputStyles';
import ThemedText from './ThemedText';

/** One cell per character under a transparent TextInput, so that paste, autofill and screen readers see one field. */
export default function CodeInput({ label, value, onChange, length = PAIRING_CODE_LENGTH, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = isFocused ? Math.min(value.length, length - 1) : -1;
    return (
        <View>
            <View aria-hidden style={styles.cells}>
                {Array.from({ length }, (_, index) => (
                    <View
                        key={index}
                        style={[inputStyles.box, styles.cell, index === activeIndex && inputStyles.focused]}
                    >
                        <ThemedText variant="headline">{value[index]}</ThemedText>
                    </View>
                ))}
            </View>
            <TextInput
                aria-label={label}
                value={value}
                onChangeText={(text) => onChange(normalizeCode(text).slice(0, length))}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoCapitalize="characters"
                autoComplete="one-time-code"
                autoCorrect={false}
                caretHidden
                keyboardAppearance="dark"
                keyboardType="ascii-capable"
                selectionColor={COLORS.transparent}
                style={styles.input}
                {...inputProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    cells: { flexDirection: 'row', gap: SPACING.sm },
    cell: { flex: 1, justifyContent: 'center', minHeight: 62, paddingHorizontal: 0 },
    // iOS delivers no touches to a view whose opacity is 0.01 or lower.
    input: { position: 'absolute', inset: 0, opacity: 0.02, color: COLORS.transparent },
});
