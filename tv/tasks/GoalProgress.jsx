import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { COLORS, RADII } from '../../constants/theme';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

export const GOAL_HEIGHT = 60;

function GoalProgress({ goal, starBalance }) {
    const savedStars = Math.min(starBalance, goal.cost);
    const isReached = savedStars === goal.cost;
    const fillStyle = {
        width: `${(savedStars / goal.cost) * 100}%`,
        backgroundColor: isReached ? COLORS.success : COLORS.star,
    };

    return (
        <View
            accessible
            role="progressbar"
            aria-label={`Goal: ${goal.title}`}
            aria-valuemin={0}
            aria-valuemax={goal.cost}
            aria-valuenow={savedStars}
            style={styles.goal}
        >
            <EmojiImage emoji={goal.icon} size={scaleLength(48)} />
            <View style={styles.details}>
                <View style={styles.labels}>
                    <TvText variant="caption" numberOfLines={1} style={styles.title}>
                        {goal.title}
                    </TvText>
                    <TvText variant="caption" color={isReached ? COLORS.success : COLORS.textSecondary}>
                        {isReached ? 'Ready!' : `${savedStars} / ${goal.cost}`}
                    </TvText>
                </View>
                <View style={styles.track}>
                    <View style={[styles.fill, fillStyle]} />
                </View>
            </View>
        </View>
    );
}

export default memo(GoalProgress);

const styles = StyleSheet.create({
    goal: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(12), height: scaleLength(GOAL_HEIGHT) },
    details: { flex: 1, gap: scaleLength(5) },
    labels: { flexDirection: 'row', gap: scaleLength(8) },
    title: { flex: 1 },
    track: { height: scaleLength(10), borderRadius: RADII.capsule, backgroundColor: COLORS.border },
    fill: { height: '100%', borderRadius: RADII.capsule },
});
