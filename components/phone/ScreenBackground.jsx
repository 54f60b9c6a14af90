import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/theme';
import SkyGlow from '../SkyGlow';

const GLOW_HEIGHT = 170;

/** The background of every screen. Its children start below the status bar. */
export default function ScreenBackground({ children }) {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: top }]}>
            <SkyGlow height={top + GLOW_HEIGHT} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: COLORS.background },
});
