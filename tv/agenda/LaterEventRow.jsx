import { StyleSheet, View } from 'react-native';

import ColorBar from '../../components/ColorBar';
import { COLORS } from '../../constants/theme';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import { LINE_HEIGHT } from './panelLayout';

export default function LaterEventRow({ entry }) {
    return (
        <View accessible style={styles.row}>
            <ColorBar colors={entry.colors} style={styles.dot} />
            <TvText numberOfLines={1} style={styles.title}>
                {entry.event.title}
            </TvText>
            <TvText variant="caption" color={COLORS.textSecondary}>
                {entry.shortTimeLabel}
            </TvText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { height: scaleLength(LINE_HEIGHT), flexDirection: 'row', alignItems: 'center', gap: scaleLength(12) },
    dot: { width: scaleLength(12), height: scaleLength(12) },
    title: { flex: 1, fontSize: scaleLength(26) },
});
