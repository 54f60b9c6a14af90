import { StyleSheet, View } from 'react-native';

import BrandLockup from '../components/BrandLockup';
import TvMessage from '../components/TvMessage';
import { CANVAS, scaleLength } from '../scale';

/** A full-screen message with no control: every state that uses it ends by itself. */
export default function TvStatusScreen(messageProps) {
    return (
        <View role="alert" style={styles.screen}>
            <BrandLockup style={styles.brand} />
            <TvMessage size="large" {...messageProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    brand: { position: 'absolute', top: scaleLength(CANVAS.marginY + 20), left: scaleLength(CANVAS.marginX) },
});
