import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { applyOpacity } from '../../utils/color';
import Icon from '../Icon';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/**
 * A row of a ListGroup. `leading` replaces the `icon` tile and `trailing` replaces the chevron. `accessory` is a
 * separate control beside the pressable area.
 */
export default function ListRow({
    title,
    subtitle,
    value,
    icon,
    leading,
    trailing,
    accessory,
    onPress,
    isDestructive,
    ...touchableProps
}) {
    const isLargeText = useIsLargeText();
    const hasValue = value !== undefined;
    const contentStyle = [styles.content, isLargeText && styles.wideContent];
    const content = (
        <>
            {leading}
            {icon && (
                <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
                    <Icon name={icon} size={17} color={isDestructive ? COLORS.error : COLORS.accentText} />
                </View>
            )}
            <View style={styles.labels}>
                <ThemedText color={isDestructive ? COLORS.error : COLORS.text}>{title}</ThemedText>
                {hasValue && isLargeText && <ThemedText variant="detail">{value}</ThemedText>}
                {Boolean(subtitle) && <ThemedText variant="caption">{subtitle}</ThemedText>}
            </View>
            {hasValue && !isLargeText && (
                <ThemedText variant="detail" align="right" numberOfLines={2} style={styles.value}>
                    {value}
                </ThemedText>
            )}
            {trailing === undefined && onPress && !accessory ? (
                <Icon name="chevron-right" size={18} color={COLORS.textSecondary} />
            ) : (
                trailing
            )}
        </>
    );
    return (
        <View style={[styles.row, isLargeText && styles.wrappingRow]}>
            {onPress ? (
                <Touchable onPress={onPress} style={contentStyle} {...touchableProps}>
                    {content}
                </Touchable>
            ) : (
                <View style={contentStyle}>{content}</View>
            )}
            {accessory}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        marginHorizontal: 14,
        borderTopWidth: 1,
        borderTopColor: COLORS.border,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: SIZES.row,
        paddingVertical: 10,
    },
    // With large text, a wide accessory moves below the labels.
    wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingVertical: SPACING.xs },
    wideContent: { minWidth: '70%' },
    iconTile: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 32,
        height: 32,
        borderRadius: RADII.tile,
        backgroundColor: COLORS.accentTint,
    },
    destructiveTile: { backgroundColor: applyOpacity(COLORS.error, 0.12) },
    labels: { flex: 1 },
    value: { maxWidth: '42%' },
});
