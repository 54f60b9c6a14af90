import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import PhotoImage from '../../components/PhotoImage';
import { COLORS } from '../../constants/theme';
import { scaleLength } from '../scale';
import { CROSSFADE_MS } from './slideshowPlayer';

const BACKDROP_BLUR_RADIUS = 24;
// The photos of a pair meet in the middle of the screen.
const PAIR_POSITIONS = ['right', 'left'];

/**
 * One slide, transparent until `isVisible`. Only the bottom slide has `hasBackdrop`, so the blurred copy behind a
 * whole photo appears after the crossfade and at most three images are mounted.
 */
export default function Slide({ slide, isVisible, hasBackdrop, onLoad, onError }) {
    const { photoIds, layout } = slide;
    const fadeMs = useReducedMotion() ? 0 : CROSSFADE_MS;
    const fadeStyle = { opacity: isVisible ? 1 : 0, transitionProperty: 'opacity', transitionDuration: fadeMs };

    return (
        <Animated.View testID={isVisible ? 'visible-slide' : 'preloading-slide'} style={[styles.slide, fadeStyle]}>
            {layout === 'contain' && hasBackdrop && (
                <PhotoImage
                    testID="slide-backdrop"
                    photoId={photoIds[0]}
                    variant="thumbnail"
                    blurRadius={BACKDROP_BLUR_RADIUS}
                    transition={fadeMs}
                    style={styles.backdrop}
                />
            )}
            {photoIds.map((photoId, index) => (
                <PhotoImage
                    key={photoId}
                    testID={`slide-photo-${photoId}`}
                    photoId={photoId}
                    contentFit={layout === 'cover' ? 'cover' : 'contain'}
                    contentPosition={layout === 'pair' ? PAIR_POSITIONS[index] : 'center'}
                    onLoad={() => onLoad(photoId)}
                    onError={() => onError(photoId)}
                    style={styles.photo}
                />
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    slide: {
        position: 'absolute',
        inset: 0,
        flexDirection: 'row',
        gap: scaleLength(12),
        backgroundColor: COLORS.background,
    },
    // The blur fades the edges of the image, so it extends past the screen.
    backdrop: { position: 'absolute', inset: scaleLength(-80), opacity: 0.55 },
    photo: { flex: 1 },
});
