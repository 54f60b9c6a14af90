import { StyleSheet, View } from 'react-native';

import ColorBar from '../../components/ColorBar';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { getNextEntry } from '../../utils/agenda';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

/** "School run in 24 min" on one line, or nothing when no event starts later today. */
export default function NextEventLine() {
    const entry = getNextEntry(useSnapshot(), useHouseholdTime());
    if (!entry) return null;

    return (
        <View accessible style={styles.row}>
            <ColorBar colors={entry.colors} style={styles.bar} />
            <TvText variant="lead" numberOfLines={1} style={styles.title}>
                {entry.event.title}
            </TvText>
            <TvText variant="lead" style={styles.countdown}>
                {entry.countdown}
            </TvText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(9), flexShrink: 1, maxWidth: '100%' },
    bar: { width: scaleLength(6), height: scaleLength(34), marginRight: scaleLength(6) },
    title: { flexShrink: 1 },
    countdown: { flexShrink: 0 },
});
