import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import Icon from '../Icon';
import SectionLabel from './SectionLabel';
import ThemedText from './ThemedText';

/** Puts a `label` above a control, and its `error` message or `hint` below it. */
export default function Field({ label, actionLabel, onAction, hint, error, style, children }) {
    return (
        <View style={[styles.field, style]}>
            {Boolean(label) && (
                <SectionLabel title={label} actionLabel={actionLabel} onAction={onAction} isHeading={false} />
            )}
            {children}
            {Boolean(error) && (
                <View accessible role="alert" aria-live="polite" style={styles.error}>
                    <Icon name="alert-circle" size={14} color={COLORS.error} />
                    <ThemedText variant="caption" color={COLORS.error}>
                        {error}
                    </ThemedText>
                </View>
            )}
            {!error && Boolean(hint) && <ThemedText variant="caption">{hint}</ThemedText>}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.sm },
    error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
