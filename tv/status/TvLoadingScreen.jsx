import { StyleSheet, View } from 'react-native';

import BrandMark from '../../components/BrandMark';
import { COLORS } from '../../constants/theme';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

export default function TvLoadingScreen() {
    return (
        <View aria-busy style={styles.screen}>
            <BrandMark size={scaleLength(200)} />
            <TvText variant="lead" color={COLORS.textSecondary}>
                Getting today ready…
            </TvText>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: scaleLength(40) },
});
