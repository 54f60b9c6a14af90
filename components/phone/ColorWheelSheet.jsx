import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorWheel from 'react-native-wheel-color-picker';

import DraftSheet from './DraftSheet';

export default function ColorWheelSheet({ value, onConfirm, onCancel }) {
    // The wheel reports a rounded `value` when it mounts, which is not a choice of the user.
    const [isTouched, setIsTouched] = useState(false);
    return (
        <DraftSheet
            title="Choose a colour"
            value={value}
            isScrollable={false}
            onConfirm={(color) => onConfirm(isTouched ? color : value)}
            onCancel={onCancel}
        >
            {(_draft, setDraft) => (
                <View testID="color-wheel" style={styles.wheel}>
                    <ColorWheel
                        color={value}
                        onInteractionStart={() => setIsTouched(true)}
                        onColorChange={setDraft}
                        onColorChangeComplete={setDraft}
                        thumbSize={36}
                        swatches={false}
                        sliderHidden
                        noSnap
                    />
                </View>
            )}
        </DraftSheet>
    );
}

const styles = StyleSheet.create({
    wheel: { height: 280 },
});
