import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import AccentFill from '../../components/AccentFill';
import Icon from '../../components/Icon';
import ThemedText from '../../components/phone/ThemedText';
import Touchable from '../../components/phone/Touchable';
import { COLORS, FONTS, RADII, SIZES, SPACING } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';
import { applyOpacity } from '../../utils/color';

const FADE_COLORS = [applyOpacity(COLORS.background, 0), COLORS.background, COLORS.background];
// Five labels share the width of the screen.
const MAX_LABEL_FONT_SCALE = 1.2;

export default function FloatingTabBar({ tabs, state, navigation, insets }) {
    const activeName = state.routes[state.index].name;

    function handlePress(name) {
        playSelectionHaptic();
        const route = state.routes.find((candidate) => candidate.name === name);
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(name);
    }

    return (
        <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
            <LinearGradient colors={FADE_COLORS} style={styles.fade} />
            <View role="tablist" style={styles.bar}>
                {tabs.map(({ name, title, icon }) => {
                    const isActive = name === activeName;
                    const color = isActive ? COLORS.white : COLORS.textSecondary;
                    return (
                        <Touchable
                            key={name}
                            role="tab"
                            aria-label={title}
                            aria-selected={isActive}
                            onPress={() => handlePress(name)}
                            style={styles.tab}
                        >
                            {isActive && <AccentFill />}
                            <Icon name={icon} color={color} />
                            <ThemedText
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                                style={styles.label}
                            >
                                {title}
                            </ThemedText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: SPACING.lg, pointerEvents: 'box-none' },
    fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    bar: {
        flexDirection: 'row',
        height: SIZES.tabBar,
        padding: 5,
        borderWidth: 1,
        borderColor: COLORS.border,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.surface,
    },
    tab: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: RADII.capsule,
        overflow: 'hidden',
    },
    label: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
});
