import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE, SIZES, SPACING } from '../../constants/theme';
import Icon from '../Icon';
import Field from './Field';
import IconButton from './IconButton';
import { inputStyles } from './inputStyles';

/** A labelled TextInput. `isPassword` hides the text and adds a button that shows it. */
export default function TextField({
    label,
    isLabelHidden,
    actionLabel,
    onAction,
    hint,
    error,
    icon,
    isPassword,
    onBlur,
    style,
    ...inputProps
}) {
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <Field {...{ actionLabel, onAction, hint, error, style }} label={isLabelHidden ? undefined : label}>
            <View style={[inputStyles.box, isFocused && inputStyles.focused, error && inputStyles.invalid]}>
                {icon && <Icon name={icon} size={18} color={isFocused ? COLORS.accentText : COLORS.textSecondary} />}
                <TextInput
                    aria-label={label}
                    keyboardAppearance="dark"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    placeholderTextColor={COLORS.textSecondary}
                    selectionColor={COLORS.accentText}
                    secureTextEntry={isPassword && !isRevealed}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={styles.input}
                    {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
                    {...inputProps}
                />
                {isPassword && (
                    <IconButton
                        variant="plain"
                        icon={isRevealed ? 'eye-off' : 'eye'}
                        label={isRevealed ? 'Hide password' : 'Show password'}
                        color={COLORS.textSecondary}
                        onPress={() => setIsRevealed(!isRevealed)}
                        style={styles.revealButton}
                    />
                )}
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: SIZES.input - 2,
        paddingHorizontal: 0,
        paddingVertical: SPACING.md,
        color: COLORS.text,
        fontFamily: FONTS.regular,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    revealButton: { marginRight: -SPACING.md },
});
