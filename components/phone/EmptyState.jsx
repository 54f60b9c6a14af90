import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import EmojiImage from '../EmojiImage';
import Button from './Button';
import ThemedText from './ThemedText';

/** A picture, a sentence and one action. `children` go below the action. */
export default function EmptyState({ emoji, title, message, actionLabel, onAction, isLoading, style, children }) {
    return (
        <View style={[styles.container, style]}>
            <View style={styles.picture}>
                <EmojiImage emoji={emoji} size={72} />
            </View>
            <ThemedText variant="headline" role="heading" align="center">
                {title}
            </ThemedText>
            {Boolean(message) && (
                <ThemedText color={COLORS.textSecondary} align="center" style={styles.message}>
                    {message}
                </ThemedText>
            )}
            {Boolean(actionLabel) && (
                <Button label={actionLabel} onPress={onAction} isLoading={isLoading} style={styles.action} />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
    picture: {
        marginBottom: SPACING.md,
        padding: SPACING.xxl,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.accentTint,
    },
    message: { maxWidth: 320 },
    action: { minWidth: 200, marginTop: SPACING.lg },
});
