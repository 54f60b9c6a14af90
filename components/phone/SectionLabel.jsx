import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** A label in tracked capitals, with an optional `leading` picture and a text action on the right. */
export default function SectionLabel({ title, leading, actionLabel, onAction, isHeading = true, style }) {
    return (
        <View style={[styles.row, style]}>
            {leading}
            <ThemedText variant="section" role={isHeading ? 'heading' : undefined} style={styles.title}>
                {title}
            </ThemedText>
            {Boolean(actionLabel) && (
                <Touchable onPress={() => onAction()} style={styles.action}>
                    <ThemedText variant="label" color={COLORS.accentText}>
                        {actionLabel}
                    </ThemedText>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm, paddingHorizontal: 2 },
    title: { flex: 1 },
    // The negative margin keeps the touch target from making the row taller.
    action: {
        alignItems: 'flex-end',
        justifyContent: 'center',
        minWidth: SIZES.touchTarget,
        minHeight: SIZES.touchTarget,
        marginVertical: -SPACING.md,
    },
});
