import { createStore } from 'zustand/vanilla';

import { canShowPair, EMPTY_HISTORY, excludePhotos, selectSlide } from './slideSelection';

export const CROSSFADE_MS = 1200;
export const LOAD_TIMEOUT_MS = 15_000;
export const RETRY_DELAY_MS = 30_000;

const NO_SLIDES = { previous: null, current: null, next: null };

/**
 * Decides which slides are mounted. `store` holds `previous` (under the crossfade), `current` and `next` (preloading).
 * The shuffle history outlives `stop`, so an interrupted slideshow resumes its cycle.
 */
export function createSlideshowPlayer() {
    const store = createStore(() => NO_SLIDES);
    const timers = {};
    let photos = [];
    let intervalMs;
    let history = EMPTY_HISTORY;
    let slideCount = 0;
    let isDue = true;
    // Photos of `next` that are still loading, and photos that failed since the last slide was shown.
    let loadingIds = [];
    let failedIds = [];

    function startTimer(name, callback, delayMs) {
        clearTimeout(timers[name]);
        timers[name] = setTimeout(callback, delayMs);
    }

    function preloadNextSlide() {
        const { current } = store.getState();
        const available = excludePhotos(photos, [...failedIds, ...(current?.photoIds ?? [])]);
        if (available.length === 0) {
            store.setState({ previous: null, next: null });
            startTimer('preload', retryFailedPhotos, RETRY_DELAY_MS);
            return;
        }

        const slide = selectSlide({ photos: available, history, isPairAllowed: canShowPair(photos.length, current) });
        slideCount += 1;
        loadingIds = slide.photoIds;
        store.setState({ previous: null, next: { ...slide, key: slideCount } });
        startTimer('preload', () => skipPhotos(loadingIds), LOAD_TIMEOUT_MS);
    }

    function retryFailedPhotos() {
        failedIds = [];
        preloadNextSlide();
    }

    function skipPhotos(ids) {
        failedIds = [...failedIds, ...ids];
        history = { ...history, cycleIds: [...new Set([...history.cycleIds, ...ids])] };
        preloadNextSlide();
    }

    function advanceIfReady() {
        const { current, next } = store.getState();
        if (!isDue || !next || loadingIds.length > 0) return;

        isDue = false;
        failedIds = [];
        history = next.history;
        store.setState({ previous: current, current: next, next: null });
        startTimer('preload', preloadNextSlide, CROSSFADE_MS);
        startTimer('interval', endInterval, intervalMs);
    }

    function endInterval() {
        isDue = true;
        advanceIfReady();
    }

    function dropIfDeleted(slide) {
        return slide?.photoIds.every((id) => photos.some((photo) => photo.id === id)) ? slide : null;
    }

    return {
        store,

        /** Starts playing, or applies a new photo list or interval to the running slideshow. */
        play(options) {
            ({ photos, intervalMs } = options);
            const current = dropIfDeleted(store.getState().current);
            const next = dropIfDeleted(store.getState().next);
            store.setState({ previous: null, current, next });
            if (!next) preloadNextSlide();
            if (!current) endInterval();
        },

        stop() {
            Object.values(timers).forEach((timer) => clearTimeout(timer));
            failedIds = [];
            store.setState(NO_SLIDES);
        },

        handleLoad(slide, photoId) {
            if (slide !== store.getState().next) return;
            loadingIds = loadingIds.filter((id) => id !== photoId);
            if (loadingIds.length === 0) clearTimeout(timers.preload);
            advanceIfReady();
        },

        handleError(slide, photoId) {
            if (slide === store.getState().next) skipPhotos([photoId]);
        },
    };
}
