import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Chip from './Chip';

/** `options` are `{ value, label, emoji?, icon?, color? }`. With `isMultiple`, `value` is an array. */
export default function ChipGroup({ label, options, value, onChange, isMultiple }) {
    const selectedValues = isMultiple ? value : [value];

    function handlePress(optionValue) {
        if (!isMultiple) onChange(optionValue);
        else if (value.includes(optionValue)) onChange(value.filter((item) => item !== optionValue));
        else onChange([...value, optionValue]);
    }

    return (
        <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
            {options.map(({ value: optionValue, ...chipProps }) => (
                <Chip
                    key={String(optionValue)}
                    role={isMultiple ? 'checkbox' : 'radio'}
                    isSelected={selectedValues.includes(optionValue)}
                    onPress={() => handlePress(optionValue)}
                    {...chipProps}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
