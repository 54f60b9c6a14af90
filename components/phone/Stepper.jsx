import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';
import IconButton from './IconButton';
import ThemedText from './ThemedText';

export default function Stepper({ label, value, onChange, min = 0, max = Infinity, step = 1, formatValue = String }) {
    function changeBy(delta) {
        playSelectionHaptic();
        onChange(Math.min(max, Math.max(min, value + delta)));
    }

    return (
        <View role="group" aria-label={label} style={styles.row}>
            <IconButton
                icon="minus"
                label={`Decrease ${label}`}
                aria-valuetext={formatValue(value)}
                isDisabled={value <= min}
                onPress={() => changeBy(-step)}
            />
            <ThemedText variant="cardTitle" align="center" aria-live="polite" style={styles.value}>
                {formatValue(value)}
            </ThemedText>
            <IconButton
                icon="plus"
                label={`Increase ${label}`}
                aria-valuetext={formatValue(value)}
                isDisabled={value >= max}
                onPress={() => changeBy(step)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
    value: { minWidth: 56 },
});
