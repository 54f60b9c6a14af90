import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLOR_PRESETS, COLORS, PRESET_COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import AccentFill from '../AccentFill';
import Icon from '../Icon';
import Choice from './Choice';
import ColorWheelSheet from './ColorWheelSheet';

// Below this window width, one row of swatches would make each narrower than a touch target.
const MIN_SINGLE_ROW_WIDTH = 384;

/** `color` is undefined for the swatch that opens the wheel, until a custom color is chosen. */
function Swatch({ label, color, isSelected, onPress }) {
    const width = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH ? '25%' : '12.4%';
    const backgroundColor = color && getColorPalette(color).accent;
    return (
        <Choice label={label} isSelected={isSelected} onPress={onPress} style={[styles.target, { width }]}>
            <View style={[styles.swatch, { backgroundColor }]}>
                {!color && <AccentFill colors={PRESET_COLORS} />}
                {(isSelected || !color) && <Icon name={isSelected ? 'check' : 'plus'} color={COLORS.background} />}
            </View>
        </Choice>
    );
}

/** Picks a '#RRGGBB' color from the presets or the color wheel. */
export default function ColorPicker({ label, value, onChange }) {
    const [isWheelOpen, setIsWheelOpen] = useState(false);
    const isCustom = !PRESET_COLORS.includes(value.toUpperCase());

    function handleConfirm(color) {
        setIsWheelOpen(false);
        onChange(color.toUpperCase());
    }

    return (
        <View role="radiogroup" aria-label={label} style={styles.row}>
            {COLOR_PRESETS.map(({ name, color }) => (
                <Swatch
                    key={color}
                    label={name}
                    color={color}
                    isSelected={color === value.toUpperCase()}
                    onPress={() => onChange(color)}
                />
            ))}
            <Swatch
                label="Another colour"
                color={isCustom ? value : undefined}
                isSelected={isCustom}
                onPress={() => setIsWheelOpen(true)}
            />
            {isWheelOpen && (
                <ColorWheelSheet value={value} onConfirm={handleConfirm} onCancel={() => setIsWheelOpen(false)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
    target: { alignItems: 'center', justifyContent: 'center', height: SIZES.touchTarget },
    swatch: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 35,
        height: 35,
        borderRadius: RADII.capsule,
        overflow: 'hidden',
    },
});
