import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import Icon from '../Icon';
import { inputStyles } from './inputStyles';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** A button in the shape of an input. It shows the current choice as `text` and opens a picker. */
export default function SelectField({ label, text, placeholder, icon, onPress, style }) {
    return (
        <Touchable aria-label={`${label}: ${text || placeholder}`} onPress={onPress} style={[inputStyles.box, style]}>
            {icon && <Icon name={icon} size={18} color={COLORS.textSecondary} />}
            <ThemedText color={text ? COLORS.text : COLORS.textSecondary} style={styles.text}>
                {text || placeholder}
            </ThemedText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1, paddingVertical: SPACING.sm },
});
