import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import ClockScreen from './ClockScreen';
import PhotoOverlay from './PhotoOverlay';
import Slide from './Slide';

/** Plays `photos` on `player`. While there is no photo that can be shown, it shows the clock screen. */
export default function Slideshow({ player, photos, intervalMs }) {
    const { previous, current, next } = useStore(player.store);
    useLayoutEffect(() => player.play({ photos, intervalMs }), [player, photos, intervalMs]);
    useLayoutEffect(() => player.stop, [player]);

    const slides = [previous, current, next].filter(Boolean);
    return (
        <>
            {slides.map((slide) => (
                <Slide
                    key={slide.key}
                    slide={slide}
                    isVisible={slide !== next}
                    hasBackdrop={slide === (previous ?? current)}
                    onLoad={(photoId) => player.handleLoad(slide, photoId)}
                    onError={(photoId) => player.handleError(slide, photoId)}
                />
            ))}
            {current ? <PhotoOverlay /> : <ClockScreen />}
        </>
    );
}
