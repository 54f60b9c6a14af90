import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import MemberAvatar from '../../components/MemberAvatar';
import Card from '../../components/phone/Card';
import ThemedText from '../../components/phone/ThemedText';
import { SPACING } from '../../constants/theme';
import { formatProgress } from './memberProgress';

function StatTile({ emoji, value, label }) {
    return (
        <Card accessible role="img" aria-label={`${label}: ${value}`} isPadded={false} style={styles.tile}>
            <View style={styles.value}>
                <EmojiImage emoji={emoji} size={20} />
                <ThemedText variant="headline" style={styles.count}>
                    {value}
                </ThemedText>
            </View>
            <ThemedText variant="caption" align="center">
                {label}
            </ThemedText>
        </Card>
    );
}

export default function MemberSummary({ member, progress }) {
    return (
        <>
            <View style={styles.identity}>
                <MemberAvatar member={member} size={92} progress={progress.fraction} />
                <ThemedText variant="headline" role="heading" align="center" style={styles.name}>
                    {member.name}
                </ThemedText>
                <ThemedText variant="detail">{formatProgress(progress)}</ThemedText>
            </View>
            <View style={styles.tiles}>
                <StatTile emoji="⭐" value={member.star_balance} label="Stars" />
                <StatTile emoji="🔥" value={member.current_streak} label="Day streak" />
                <StatTile emoji="🏆" value={member.best_streak} label="Best streak" />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center' },
    name: { marginTop: SPACING.sm, fontSize: 28, lineHeight: 34 },
    count: { fontSize: 21 },
    tiles: { flexDirection: 'row', gap: SPACING.sm },
    tile: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: 10,
        paddingHorizontal: SPACING.xs,
    },
    value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
