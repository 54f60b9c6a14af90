import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { GRADIENTS } from '../constants/theme';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** Fills its parent with a diagonal gradient. The parent clips it with `overflow: 'hidden'`. */
export default function AccentFill({ colors = GRADIENTS.accent }) {
    return <LinearGradient colors={colors} start={START} end={END} style={styles.fill} />;
}

const styles = StyleSheet.create({
    fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
