import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import CheckMark from '../../components/phone/CheckMark';
import Touchable from '../../components/phone/Touchable';
import PhotoImage from '../../components/PhotoImage';
import { COLORS, MOTION, RADII, SPACING } from '../../constants/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

function PhotoTile({ photoId, label, size, isSelecting, isSelected, onToggle }) {
    const handleToggle = () => onToggle(photoId);
    const handleOpen = () => router.navigate({ pathname: '/photo', params: { id: photoId } });

    return (
        <Touchable
            role={isSelecting ? 'checkbox' : 'button'}
            aria-label={label}
            aria-checked={isSelecting ? isSelected : undefined}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleToggle}
            onPress={isSelecting ? handleToggle : handleOpen}
            onLongPress={handleToggle}
            style={[styles.tile, { width: size, height: size }]}
        >
            <Icon name="image" size={24} color={COLORS.outline} />
            <PhotoImage
                photoId={photoId}
                variant="thumbnail"
                transition={MOTION.fadeMs}
                style={StyleSheet.absoluteFill}
            />
            {isSelected && <View style={styles.highlight} />}
            {isSelecting && (
                <View style={styles.checkMark}>
                    <CheckMark isChecked={isSelected} size={24} />
                </View>
            )}
        </Touchable>
    );
}

export default memo(PhotoTile);

const styles = StyleSheet.create({
    tile: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.input,
        backgroundColor: COLORS.border,
        overflow: 'hidden',
    },
    highlight: {
        position: 'absolute',
        inset: 0,
        borderWidth: 3,
        borderColor: COLORS.accentText,
        borderRadius: RADII.input,
        backgroundColor: COLORS.accentTint,
    },
    checkMark: {
        position: 'absolute',
        top: SPACING.sm,
        right: SPACING.sm,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.scrim,
    },
});
