import { StyleSheet, View } from 'react-native';

import BrandMark from '../../components/BrandMark';
import { scaleLength } from '../scale';
import TvText from './TvText';

export default function BrandLockup({ style }) {
    return (
        <View style={[styles.lockup, style]}>
            <BrandMark size={scaleLength(80)} />
            <TvText variant="title">Starnest</TvText>
        </View>
    );
}

const styles = StyleSheet.create({
    lockup: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(20) },
});
