import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { COLORS } from '../../constants/theme';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { usePhotos } from '../../hooks/usePhotos';
import { useSnapshot } from '../../hooks/useSnapshot';
import BurnInDrift from './BurnInDrift';
import NightClock from './NightClock';
import { isInNightHours } from './nightHours';
import Slideshow from './Slideshow';
import { createSlideshowPlayer } from './slideshowPlayer';
import { useIsIdle } from './useIsIdle';

const NO_PHOTOS = [];
const ENTERING_ANIMATION = FadeIn.duration(600);

/** Covers `children` with the slideshow while the remote is idle. They stay mounted, so that focus survives. */
export default function IdleSlideshow({ children }) {
    const { household } = useSnapshot();
    const isIdle = useIsIdle(household.idle_minutes * MINUTE_MS);
    const isNight = useHouseholdTime(({ minuteOfDay }) => isInNightHours(household, minuteOfDay));
    const { photos = NO_PHOTOS } = usePhotos();
    const [player] = useState(createSlideshowPlayer);

    return (
        <View style={styles.fill}>
            <BurnInDrift testID="dashboard-drift" aria-hidden={isIdle} style={styles.fill}>
                {children}
            </BurnInDrift>
            {isIdle && (
                <Animated.View testID="idle-screen" entering={ENTERING_ANIMATION} style={styles.idleScreen}>
                    {isNight ? (
                        <NightClock />
                    ) : (
                        <Slideshow player={player} photos={photos} intervalMs={household.slide_seconds * SECOND_MS} />
                    )}
                </Animated.View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    idleScreen: { position: 'absolute', inset: 0, backgroundColor: COLORS.background },
});
