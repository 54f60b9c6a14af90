import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import BurnInDrift from './BurnInDrift';
import IdleClock from './IdleClock';

export default function NightClock() {
    return (
        <View testID="night-clock" style={styles.screen}>
            <BurnInDrift radius={120} style={styles.clock}>
                <IdleClock fontSize={240} color={COLORS.textSecondary} />
            </BurnInDrift>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.black },
    // 3:1 against black, the minimum contrast for large text.
    clock: { opacity: 0.56 },
});
