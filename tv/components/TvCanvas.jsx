import { StyleSheet, useWindowDimensions, View } from 'react-native';

import SkyGlow from '../../components/SkyGlow';
import { COLORS } from '../../constants/theme';
import { CANVAS, getResizeRatio, scaleLength } from '../scale';

/** The 16:9 surface behind every TV screen, centered in the window. */
export default function TvCanvas({ children }) {
    const scale = getResizeRatio(useWindowDimensions());
    return (
        <View style={styles.window}>
            <View style={[styles.canvas, { transform: [{ scale }] }]}>
                <SkyGlow height={scaleLength(300)} centerX={0.32} radiusX={0.5} opacity={0.42} />
                <SkyGlow height={scaleLength(190)} centerX={0.88} radiusX={0.26} opacity={0.16} color={COLORS.teal} />
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    window: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: COLORS.background,
    },
    canvas: { width: scaleLength(CANVAS.width), height: scaleLength(CANVAS.height), overflow: 'hidden' },
});
