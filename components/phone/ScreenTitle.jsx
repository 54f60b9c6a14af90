import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import ThemedText from './ThemedText';

/** A large title, with a faint `eyebrow` line above it, a `message` below it and an `action` beside it. */
export default function ScreenTitle({ title, eyebrow, message, action, style }) {
    return (
        <View style={[styles.row, style]}>
            <View style={styles.labels}>
                {eyebrow !== undefined && (
                    <ThemedText variant="detail" numberOfLines={2} style={styles.eyebrow}>
                        {eyebrow}
                    </ThemedText>
                )}
                <ThemedText variant="title" role="heading">
                    {title}
                </ThemedText>
                {Boolean(message) && (
                    <ThemedText color={COLORS.textSecondary} style={styles.message}>
                        {message}
                    </ThemedText>
                )}
            </View>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
    labels: { flex: 1 },
    eyebrow: { minHeight: 19 },
    message: { marginTop: 6 },
});
