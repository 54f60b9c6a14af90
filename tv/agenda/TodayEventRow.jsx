import { StyleSheet, View } from 'react-native';

import ColorBar from '../../components/ColorBar';
import Icon from '../../components/Icon';
import { COLORS, FONTS } from '../../constants/theme';
import { formatLiveTime, formatMemberNames, isHighlighted, joinLabels } from '../../utils/agenda';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import { TODAY_ROW_HEIGHT } from './panelLayout';

export default function TodayEventRow({ entry }) {
    const isFinished = entry.status === 'finished';
    const detail = joinLabels(formatLiveTime(entry), formatMemberNames(entry));

    return (
        <View
            accessible
            aria-label={joinLabels(entry.event.title, detail, isFinished && 'finished')}
            style={styles.row}
        >
            <ColorBar colors={entry.colors} style={[styles.bar, isFinished && styles.finishedBar]} />
            <View style={styles.labels}>
                <TvText numberOfLines={1} color={isFinished ? COLORS.textSecondary : COLORS.text} style={styles.title}>
                    {entry.event.title}
                </TvText>
                <TvText
                    variant="caption"
                    numberOfLines={1}
                    color={isHighlighted(entry) ? COLORS.accentText : COLORS.textSecondary}
                >
                    {detail}
                </TvText>
            </View>
            {isFinished && <Icon name="check" size={scaleLength(26)} color={COLORS.outline} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { height: scaleLength(TODAY_ROW_HEIGHT), flexDirection: 'row', alignItems: 'center', gap: scaleLength(16) },
    bar: { width: scaleLength(6), height: scaleLength(60) },
    finishedBar: { opacity: 0.35 },
    labels: { flex: 1 },
    title: { fontFamily: FONTS.medium, lineHeight: scaleLength(34) },
});
