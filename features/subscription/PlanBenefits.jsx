import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import ThemedText from '../../components/phone/ThemedText';
import { SPACING } from '../../constants/theme';

const BENEFITS = [
    { emoji: '⭐', text: 'Routines kids tick off themselves' },
    { emoji: '📅', text: 'Everyone’s calendar in one place' },
    { emoji: '🖼️', text: 'Your photos when the TV is idle' },
    { emoji: '📺', text: 'Every TV and every parent' },
];

export default function PlanBenefits({ style }) {
    return (
        <View style={[styles.list, style]}>
            {BENEFITS.map(({ emoji, text }) => (
                <View key={emoji} style={styles.benefit}>
                    <EmojiImage emoji={emoji} size={28} />
                    <ThemedText>{text}</ThemedText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.md },
    benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
