import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import { BLOCK_DISPLAY } from './taskItems';

export default function BlockLabel({ block, variant, color, style }) {
    const { icon, label } = BLOCK_DISPLAY[block];
    return (
        <View style={[styles.label, style]}>
            <Icon name={icon} size={scaleLength(26)} color={color} />
            <TvText variant={variant} color={color}>
                {label}
            </TvText>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(10) },
});
