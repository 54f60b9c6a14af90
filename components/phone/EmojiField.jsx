import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import { getEmojiLabel } from '../../utils/emoji';
import EmojiImage from '../EmojiImage';
import EmojiPickerSheet from './EmojiPickerSheet';
import { inputStyles } from './inputStyles';
import Touchable from './Touchable';

/** A square button, as tall as an input, that shows the emoji `value` and opens the picker. */
export default function EmojiField({ label = 'Picture', value, onChange, firstCategory }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Touchable
                aria-label={`${label}: ${getEmojiLabel(value)}`}
                onPress={() => setIsOpen(true)}
                style={[inputStyles.box, styles.square]}
            >
                <EmojiImage emoji={value} size={34} />
            </Touchable>
            {isOpen && (
                <EmojiPickerSheet
                    value={value}
                    firstCategory={firstCategory}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    square: { justifyContent: 'center', width: SIZES.input, paddingHorizontal: 0 },
});
