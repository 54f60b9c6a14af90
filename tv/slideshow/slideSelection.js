const MIN_PHOTO_COUNT_FOR_PAIRS = 10;
// Cropping a photo within these aspect ratios to a 16:9 screen removes at most about a quarter of it.
const MIN_COVER_ASPECT_RATIO = 1.3;
const MAX_COVER_ASPECT_RATIO = 2.4;

export const EMPTY_HISTORY = { cycleIds: [], lastIds: [] };

function isPortrait(photo) {
    return photo.height > photo.width;
}

function pickRandom(items) {
    return items[Math.floor(Math.random() * items.length)];
}

function getSingleLayout({ width, height }) {
    const aspectRatio = width / height;
    return aspectRatio >= MIN_COVER_ASPECT_RATIO && aspectRatio <= MAX_COVER_ASPECT_RATIO ? 'cover' : 'contain';
}

export function excludePhotos(photos, ids) {
    const excludedIds = new Set(ids);
    return photos.filter((photo) => !excludedIds.has(photo.id));
}

/**
 * A pair is two images, so it may only follow a slide of one image: at most three are mounted during a crossfade.
 * The 'contain' layout counts as two, the photo and its blurred copy.
 */
export function canShowPair(photoCount, currentSlide) {
    return photoCount >= MIN_PHOTO_COUNT_FOR_PAIRS && (!currentSlide || currentSlide.layout === 'cover');
}

/**
 * Picks a random slide from the non-empty `photos`, and returns it with the history that applies once it is shown.
 * `history.cycleIds` are the photos shown since the cycle began, and `history.lastIds` those of the last slide.
 */
export function selectSlide({ photos, history, isPairAllowed }) {
    const isNewCycle = excludePhotos(photos, history.cycleIds).length === 0;
    const cycleIds = isNewCycle ? [] : history.cycleIds;
    const remaining = excludePhotos(photos, cycleIds);
    const withoutLast = excludePhotos(remaining, history.lastIds);
    const candidates = withoutLast.length > 0 ? withoutLast : remaining;

    const first = pickRandom(candidates);
    const otherPortraits = candidates.filter((photo) => photo !== first && isPortrait(photo));
    const isPair = isPairAllowed && isPortrait(first) && otherPortraits.length > 0;
    const photoIds = isPair ? [first.id, pickRandom(otherPortraits).id] : [first.id];
    return {
        photoIds,
        layout: isPair ? 'pair' : getSingleLayout(first),
        history: { cycleIds: [...cycleIds, ...photoIds], lastIds: photoIds },
    };
}
