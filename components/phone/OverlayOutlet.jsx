import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MOTION, SIZES, SPACING } from '../../constants/theme';
import { OverlayActionsContext, OverlayStateContext } from '../../hooks/useOverlay';
import Banner from './Banner';
import Button from './Button';
import SheetFrame from './SheetFrame';
import ThemedText from './ThemedText';

function Confirmation({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onAnswer }) {
    const buttons = (
        <>
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </>
    );
    return (
        <SheetFrame title={title} onClose={() => onAnswer(false)} footer={buttons}>
            <ThemedText color={COLORS.textSecondary}>{message}</ThemedText>
        </SheetFrame>
    );
}

function Toast({ onAction, isOverSheet, ...bannerProps }) {
    const { hideToast } = useContext(OverlayActionsContext);
    const { top, bottom } = useSafeAreaInsets();
    const position = isOverSheet ? { top: top + SPACING.sm } : { bottom: bottom + SIZES.tabBar + SPACING.xxl };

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

/**
 * Renders the confirmation and the toast if `sheetId` is the topmost sheet, or is undefined while no sheet is open.
 * A native modal covers every other view, and iOS presents a second modal only from inside the first.
 */
export default function OverlayOutlet({ sheetId }) {
    const { confirmation, toast, topSheetId } = useContext(OverlayStateContext);
    if (sheetId !== topSheetId) return null;
    return (
        <>
            {toast && <Toast {...toast} isOverSheet={sheetId !== undefined} />}
            {confirmation && <Confirmation {...confirmation} />}
        </>
    );
}

const styles = StyleSheet.create({
    toast: { position: 'absolute', left: SPACING.screen, right: SPACING.screen },
    touchTransparent: { pointerEvents: 'none' },
});
