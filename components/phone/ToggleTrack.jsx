import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { COLORS, MOTION, RADII } from '../../constants/theme';

const THUMB_TRAVEL = 20;

export default function ToggleTrack({ isOn }) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION.fadeMs }) }],
    }));
    return (
        <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { width: 50, padding: 3, borderRadius: RADII.capsule, backgroundColor: COLORS.glassStrong },
    trackOn: { backgroundColor: COLORS.accent },
    thumb: { width: 24, height: 24, borderRadius: RADII.capsule, backgroundColor: COLORS.white },
});
