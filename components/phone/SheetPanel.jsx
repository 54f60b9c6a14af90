import { useEffect } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MOTION, RADII, SPACING } from '../../constants/theme';
import IconButton from './IconButton';
import SheetScrollView from './SheetScrollView';
import ThemedText from './ThemedText';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;
const SLIDE_TIMING = { duration: MOTION.sheetMs, easing: Easing.out(Easing.cubic) };

/** The scrim, gesture and layout of a sheet. Screen readers skip a panel that `isCovered` by another. */
export default function SheetPanel({ title, onClose, footer, isScrollable = true, isTall, isCovered, children }) {
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const offsetY = useSharedValue(windowHeight);
    const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
    const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));
    useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

    const contentStyle = [styles.content, footer && styles.aboveFooter];

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(SPACING.sm)
        .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
            offsetY.set(withTiming(0, SLIDE_TIMING));
            if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) onClose();
        });

    return (
        <View
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={StyleSheet.absoluteFill}
        >
            <Animated.View style={[styles.scrim, scrimStyle]}>
                <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
            </Animated.View>
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.container, { paddingTop: insets.top + SPACING.xxl }]}
            >
                <Animated.View
                    onAccessibilityEscape={() => onClose()}
                    style={[styles.panel, isTall && styles.fill, { paddingBottom: insets.bottom }, panelStyle]}
                >
                    <GestureDetector gesture={dragGesture}>
                        <View collapsable={false}>
                            <View style={styles.grabber} />
                            <View style={styles.header}>
                                <ThemedText variant="headline" role="heading" style={styles.title}>
                                    {title}
                                </ThemedText>
                                <IconButton icon="x" label="Close" onPress={() => onClose()} />
                            </View>
                        </View>
                    </GestureDetector>
                    {isScrollable ? (
                        <SheetScrollView contentContainerStyle={contentStyle}>{children}</SheetScrollView>
                    ) : (
                        <View style={[contentStyle, isTall && styles.fill]}>{children}</View>
                    )}
                    {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
                </Animated.View>
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrim: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: {
        flexShrink: 1,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: COLORS.surface,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.screen,
        paddingBottom: SPACING.md,
    },
    grabber: {
        alignSelf: 'center',
        marginVertical: SPACING.sm,
        width: 40,
        height: 4,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.glassStrong,
    },
    title: { flex: 1, fontSize: 21, lineHeight: 27 },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
    aboveFooter: { paddingBottom: SPACING.sm },
    footer: { paddingTop: SPACING.md },
});
