import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import Icon from '../../components/Icon';
import { COLORS, RADII } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import DoneMark from '../components/DoneMark';
import Focusable from '../components/Focusable';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import { memoByValue } from './memoByValue';

export const ROW_HEIGHT = 100;

const LAYOUT_BY_DENSITY = {
    compact: { padding: 10, gap: 8, emojiSize: 50, starSize: 24, markSize: 40, titleVariant: 'label' },
    regular: { padding: 16, gap: 14, emojiSize: 64, starSize: 24, markSize: 48, titleVariant: 'bodyStrong' },
    wide: { padding: 24, gap: 22, emojiSize: 72, starSize: 36, markSize: 54, titleVariant: 'headline' },
};

function StatusMark({ isDone, isViewOnly, size, palette }) {
    if (isDone) return <DoneMark size={size} palette={palette} />;
    const frame = { width: scaleLength(size), height: scaleLength(size) };
    return (
        <View style={[styles.mark, frame, !isViewOnly && styles.openMark]}>
            {isViewOnly && <Icon name="lock" size={scaleLength(size * 0.66)} color={COLORS.outline} />}
        </View>
    );
}

function TaskRow({ item, palette, density, isFocused, onPress }) {
    const { task, completion, isViewOnly } = item;
    const { padding, gap, emojiSize, starSize, markSize, titleVariant } = LAYOUT_BY_DENSITY[density];
    const isDone = Boolean(completion);
    const restingTextColor = isDone || isViewOnly ? COLORS.textSecondary : COLORS.text;
    const rowStyle = {
        gap: scaleLength(gap),
        paddingHorizontal: scaleLength(padding),
        backgroundColor: isDone ? palette.tint : COLORS.glass,
    };

    return (
        <Focusable
            role="checkbox"
            aria-checked={isDone}
            aria-label={task.title}
            accessibilityHint={isViewOnly ? `For the ${task.block}` : formatCount(task.stars, 'star')}
            isFocused={isFocused}
            ringColor={palette.accent}
            onPress={(view) => onPress(item, view)}
            style={[styles.row, rowStyle]}
        >
            <EmojiImage emoji={task.icon} size={scaleLength(emojiSize)} />
            <View style={density === 'wide' ? styles.inlineText : styles.stackedText}>
                <TvText
                    variant={titleVariant}
                    color={isFocused ? COLORS.textOnLight : restingTextColor}
                    numberOfLines={2}
                    style={[styles.title, density === 'regular' && styles.stackedTitle]}
                >
                    {task.title}
                </TvText>
                <View style={styles.stars}>
                    {Array.from({ length: task.stars }, (_, index) => (
                        <EmojiImage key={index} emoji="⭐" size={scaleLength(starSize)} />
                    ))}
                </View>
            </View>
            <StatusMark isDone={isDone} isViewOnly={isViewOnly} size={markSize} palette={palette} />
        </Focusable>
    );
}

export default memoByValue(TaskRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', height: scaleLength(ROW_HEIGHT), borderRadius: scaleLength(24) },
    stackedText: { flex: 1 },
    inlineText: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: scaleLength(16),
    },
    title: { flexShrink: 1 },
    stackedTitle: { lineHeight: scaleLength(32) },
    stars: { flexDirection: 'row', gap: scaleLength(2) },
    mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
    openMark: { borderWidth: scaleLength(3), borderColor: COLORS.outline },
});
