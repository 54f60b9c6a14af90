import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION, SIZES, SPACING } from '../../constants/theme';
import { OverlayActionsContext } from '../../hooks/useOverlay';
import Banner from './Banner';

/** Floats above the tab bar, or at the top of the screen while a sheet or the keyboard takes the bottom. */
export default function Toast({ onAction, isOverSheet, ...bannerProps }) {
    const { hideToast } = useContext(OverlayActionsContext);
    const { top, bottom } = useSafeAreaInsets();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const position =
        isOverSheet || isKeyboardVisible ? { top: top + SPACING.sm } : { bottom: bottom + SIZES.tabBar + SPACING.xxl };

    function handleAction() {
        hideToast();
        onAction();
    }

    return (
        <Animated.View
            entering={FadeIn.duration(MOTION.fadeMs)}
            style={[styles.toast, position, !onAction && styles.touchTransparent]}
        >
            <Banner {...bannerProps} onAction={handleAction} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    toast: { position: 'absolute', left: SPACING.screen, right: SPACING.screen },
    touchTransparent: { pointerEvents: 'none' },
});
