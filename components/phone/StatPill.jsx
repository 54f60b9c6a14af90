import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import EmojiImage from '../EmojiImage';
import ThemedText from './ThemedText';

/** An emoji with a number. `label` is what a screen reader says, such as "24 stars". */
export default function StatPill({ emoji, value, label }) {
    return (
        <View accessible role="img" aria-label={label} style={styles.pill}>
            <EmojiImage emoji={emoji} size={17} />
            <ThemedText variant="label">{value}</ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        minHeight: 30,
        paddingHorizontal: 10,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.border,
    },
});
