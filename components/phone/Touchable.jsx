import { Pressable, StyleSheet } from 'react-native';

/** The base of every phone control: a Pressable with a role, and pressed and disabled appearances. */
export default function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
    return (
        <Pressable
            role={role}
            disabled={isDisabled}
            style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 },
});
