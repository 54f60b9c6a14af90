import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import { getEmojiLabel } from '../../utils/emoji';
import EmojiImage from '../EmojiImage';
import Choice from './Choice';

const COLUMN_COUNT = 6;

export default function EmojiGrid({ characters, value, onChange, color = COLORS.accentText }) {
    const { accent, tint } = getColorPalette(color);
    return (
        <View style={styles.grid}>
            {characters.map((character) => (
                <Choice
                    key={character}
                    label={getEmojiLabel(character)}
                    isSelected={character === value}
                    onPress={() => onChange(character)}
                    style={[styles.cell, character === value && { borderColor: accent, backgroundColor: tint }]}
                >
                    <EmojiImage emoji={character} size={36} />
                </Choice>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: {
        alignItems: 'center',
        justifyContent: 'center',
        // Rounded down, because an exact sixth can wrap the last cell.
        width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
        height: 54,
        borderWidth: 1.5,
        borderColor: COLORS.transparent,
        borderRadius: RADII.input,
    },
});
