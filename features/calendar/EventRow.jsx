import { StyleSheet, View } from 'react-native';

import ColorBar from '../../components/ColorBar';
import Icon from '../../components/Icon';
import ThemedText from '../../components/phone/ThemedText';
import Touchable from '../../components/phone/Touchable';
import { COLORS, FONTS, SIZES, SPACING } from '../../constants/theme';
import { isHighlighted, joinLabels } from '../../utils/agenda';

/** An agenda entry with its `detail` line. */
export default function EventRow({ entry, detail, onPress }) {
    const { title, occurrence_date: occurrenceDate } = entry.event;
    const isFinished = entry.status === 'finished';

    return (
        <Touchable
            aria-label={joinLabels(title, detail, isFinished && 'finished', occurrenceDate && 'repeats')}
            onPress={() => onPress(entry)}
            style={styles.row}
        >
            <ColorBar colors={entry.colors} style={[styles.bar, isFinished && styles.finishedBar]} />
            <View style={styles.labels}>
                <ThemedText
                    numberOfLines={2}
                    color={isFinished ? COLORS.textSecondary : COLORS.text}
                    style={styles.title}
                >
                    {title}
                </ThemedText>
                <ThemedText variant="caption" color={isHighlighted(entry) ? COLORS.accentText : undefined}>
                    {detail}
                </ThemedText>
            </View>
            {(isFinished || occurrenceDate) && (
                <Icon name={isFinished ? 'check' : 'repeat'} size={14} color={COLORS.outline} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: SIZES.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
    },
    bar: { width: 4, alignSelf: 'stretch', marginVertical: 2 },
    finishedBar: { opacity: 0.35 },
    labels: { flex: 1 },
    title: { fontFamily: FONTS.medium },
});
