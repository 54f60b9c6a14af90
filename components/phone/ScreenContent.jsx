import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { usePendingCallback } from '../../hooks/usePendingCallback';
import { ScreenScrollRefContext } from '../../hooks/useScreenScrollRef';

// Space between the focused input and the keyboard, for the input's error and the button after it.
const KEYBOARD_OFFSET = SIZES.button + 2 * SPACING.xxl;

/**
 * The scrolling part of a screen. `renderList(listProps)` replaces the scroll view with a virtualized list, which
 * spreads `listProps` and gets `children` as its header.
 */
export default function ScreenContent({ onRefresh, renderList, bottomPadding, children }) {
    const scrollRef = useAnimatedRef();
    const [handleRefresh, isRefreshing] = usePendingCallback(onRefresh);
    const scrollProps = {
        keyboardShouldPersistTaps: 'handled',
        showsVerticalScrollIndicator: false,
        contentContainerStyle: [styles.content, !renderList && styles.spaced, { paddingBottom: bottomPadding }],
        refreshControl: onRefresh && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={handleRefresh}
                tintColor={COLORS.accentText}
                colors={[COLORS.accentText]}
                progressBackgroundColor={COLORS.surfaceRaised}
            />
        ),
    };

    if (renderList) {
        return renderList({ ...scrollProps, ListHeaderComponent: <View style={styles.listHeader}>{children}</View> });
    }
    return (
        <KeyboardAwareScrollView ref={scrollRef} bottomOffset={KEYBOARD_OFFSET} {...scrollProps}>
            <ScreenScrollRefContext value={scrollRef}>{children}</ScreenScrollRefContext>
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
    spaced: { gap: SPACING.md },
    listHeader: { gap: SPACING.md, marginBottom: SPACING.md },
});
