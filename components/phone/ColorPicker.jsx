import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorWheel from 'react-native-wheel-color-picker';

import { COLOR_PRESETS, COLORS, RADII, SIZES } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import AccentFill from '../AccentFill';
import Icon from '../Icon';
import Choice from './Choice';
import DraftSheet from './DraftSheet';

const PRESET_COLORS = COLOR_PRESETS.map((preset) => preset.color);

/** `color` is undefined for the swatch that opens the wheel, until a custom color is chosen. */
function Swatch({ label, color, isSelected, onPress }) {
    const backgroundColor = color && getColorPalette(color).accent;
    return (
        <Choice label={label} isSelected={isSelected} onPress={onPress} style={styles.target}>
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
                <DraftSheet
                    title="Choose a colour"
                    value={value}
                    isScrollable={false}
                    onConfirm={handleConfirm}
                    onCancel={() => setIsWheelOpen(false)}
                >
                    {(_draft, setDraft) => (
                        <View testID="color-wheel" style={styles.wheel}>
                            <ColorWheel
                                color={value}
                                onColorChange={setDraft}
                                thumbSize={36}
                                noSnap
                                sliderHidden
                                swatches={false}
                            />
                        </View>
                    )}
                </DraftSheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    target: { flex: 1, alignItems: 'center', justifyContent: 'center', height: SIZES.touchTarget },
    swatch: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 35,
        height: 35,
        borderRadius: RADII.capsule,
        overflow: 'hidden',
    },
    wheel: { height: 280 },
});
