import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MAX_TITLE_FONT_SCALE, SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { navigateBack } from '../../services/navigation';
import ConnectionNotice from './ConnectionNotice';
import IconButton from './IconButton';
import ScreenBackground from './ScreenBackground';
import ScreenContent from './ScreenContent';
import ThemedText from './ThemedText';

const NAVIGATION_BUTTONS = { back: { icon: 'chevron-left', label: 'Back' }, close: { icon: 'x', label: 'Close' } };

/**
 * A screen outside the tabs, with keyboard-aware content. `navigation` is back, close or none. `notice` is pinned
 * under the bar and `footer` above the keyboard.
 */
export default function StackScreen({
    title,
    navigation = 'back',
    onBack = navigateBack,
    action,
    notice,
    footer,
    ...contentProps
}) {
    const { bottom } = useSafeAreaInsets();
    const navigationButton = NAVIGATION_BUTTONS[navigation];
    // With large text, a text button needs more than its half of the free width.
    const isTitleCentered = !useIsLargeText() || !action;
    const sideStyle = [styles.side, isTitleCentered && styles.equalSide];
    return (
        <ScreenBackground>
            <ConnectionNotice />
            <View style={styles.bar}>
                <View style={sideStyle}>
                    {navigationButton && <IconButton {...navigationButton} onPress={() => onBack()} />}
                </View>
                {Boolean(title) && (
                    <ThemedText
                        variant="cardTitle"
                        role="heading"
                        align="center"
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                    >
                        {title}
                    </ThemedText>
                )}
                <View style={[sideStyle, styles.trailingSide]}>{action}</View>
            </View>
            {notice}
            <ScreenContent bottomPadding={SPACING.xxl + (footer ? 0 : bottom)} {...contentProps} />
            {footer && (
                <KeyboardStickyView offset={{ opened: bottom }}>
                    <View style={[styles.footer, { paddingBottom: bottom + SPACING.lg }]}>{footer}</View>
                </KeyboardStickyView>
            )}
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.screen,
        paddingVertical: SPACING.md,
    },
    // Each side is at least as wide as a Save button.
    side: { flexGrow: 1, minWidth: 68, minHeight: SIZES.touchTarget, flexDirection: 'row', gap: SPACING.sm },
    equalSide: { flexBasis: 0 },
    trailingSide: { justifyContent: 'flex-end' },
    footer: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.screen,
        paddingTop: SPACING.md,
        backgroundColor: COLORS.background,
    },
});
