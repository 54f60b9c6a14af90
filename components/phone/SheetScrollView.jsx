import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

import { SPACING } from '../../constants/theme';

/** Keeps the focused input in view when the keyboard shortens the sheet. Android's scroll view does so by itself. */
export default function SheetScrollView(scrollViewProps) {
    const scrollRef = useRef(null);
    const contentRef = useRef(null);

    function scrollToFocusedInput({ nativeEvent: { layout } }) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
            const offsetY = y + height + SPACING.xxl - layout.height;
            if (offsetY > 0) scrollRef.current?.scrollTo({ y: offsetY, animated: false });
        });
    }

    return (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            {...(Platform.OS === 'ios' && { innerViewRef: contentRef, onLayout: scrollToFocusedInput })}
            {...scrollViewProps}
        />
    );
}
