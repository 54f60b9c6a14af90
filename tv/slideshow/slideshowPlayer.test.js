import { buildPhotos } from '../../test/photoFactories';
import { createSlideshowPlayer, CROSSFADE_MS, LOAD_TIMEOUT_MS, RETRY_DELAY_MS } from './slideshowPlayer';

const INTERVAL_MS = 10_000;
const PORTRAIT = { prefix: 'portrait', width: 1080, height: 1920 };

/** Starts a player whose preloading images settle after 50 ms, as `getOutcome` says: 'load', 'error' or 'hang'. */
function startPlayer(photos, getOutcome = () => 'load') {
    const player = createSlideshowPlayer();
    const shownSlides = [];
    player.store.subscribe(({ current, next }, earlier) => {
        if (current && current !== earlier.current) shownSlides.push(current);
        if (!next || next === earlier.next) return;
        for (const id of next.photoIds) {
            const handler = { load: player.handleLoad, error: player.handleError }[getOutcome(id)];
            if (handler) setTimeout(() => handler(next, id), 50);
        }
    });
    const play = (nextPhotos = photos) => player.play({ photos: nextPhotos, intervalMs: INTERVAL_MS });
    play();
    return { ...player, play, shownSlides, getShownIds: () => shownSlides.flatMap((slide) => slide.photoIds) };
}

function runUntilSlideCount(player, slideCount) {
    while (player.shownSlides.length < slideCount) jest.advanceTimersToNextTimer();
}

function findConsecutiveRepeats(ids) {
    return ids.filter((id, index) => id === ids[index - 1]);
}

test('shows each of 20 photos exactly twice in 40 slides that are interrupted after slide 7', () => {
    const photos = buildPhotos(20);
    const player = startPlayer(photos);

    runUntilSlideCount(player, 7);
    jest.advanceTimersByTime(CROSSFADE_MS + 100);
    player.stop();
    player.play();
    runUntilSlideCount(player, 40);

    const allIds = photos.map((photo) => photo.id).sort();
    expect(player.getShownIds().slice(0, 20).sort()).toEqual(allIds);
    expect(player.getShownIds().slice(20).sort()).toEqual(allIds);
    expect(findConsecutiveRepeats(player.getShownIds())).toEqual([]);
});

test('never repeats the last photo, even after an interruption at the end of a cycle', () => {
    const player = startPlayer(buildPhotos(2));

    for (let slideCount = 1; slideCount <= 40; slideCount += 1) {
        runUntilSlideCount(player, slideCount);
        player.stop();
        player.play();
    }

    expect(findConsecutiveRepeats(player.getShownIds())).toEqual([]);
});

test('changes the slide when the interval ends', () => {
    const player = startPlayer(buildPhotos(2));
    runUntilSlideCount(player, 1);

    jest.advanceTimersByTime(INTERVAL_MS - 1);
    expect(player.shownSlides).toHaveLength(1);
    jest.advanceTimersByTime(1);
    expect(player.shownSlides).toHaveLength(2);
});

test('keeps an only photo on screen until a second one is added', () => {
    const [first, second] = buildPhotos(2);
    const player = startPlayer([first]);
    jest.advanceTimersByTime(10 * INTERVAL_MS);

    player.play([first, second]);
    jest.advanceTimersByTime(100);

    expect(player.getShownIds()).toEqual([first.id, second.id]);
});

test('shows 8,640 slides on schedule when every 50th image fails', () => {
    let requestCount = 0;
    const photos = [...buildPhotos(30), ...buildPhotos(10, PORTRAIT)];
    const player = startPlayer(photos, () => (++requestCount % 50 === 0 ? 'error' : 'load'));

    jest.advanceTimersByTime(8640 * INTERVAL_MS);

    expect(player.shownSlides).toHaveLength(8640);
    expect(player.store.getState().current.history.cycleIds.length).toBeLessThanOrEqual(photos.length);
});

test.each(['error', 'hang'])('skips a photo whose request ends in "%s"', (outcome) => {
    const player = startPlayer(buildPhotos(3), (id) => (id === 'photo-1' ? outcome : 'load'));

    jest.advanceTimersByTime(6 * (INTERVAL_MS + LOAD_TIMEOUT_MS));

    expect(new Set(player.getShownIds())).toEqual(new Set(['photo-0', 'photo-2']));
});

test('pauses when every photo fails and recovers on the next attempt', () => {
    const getOutcome = jest.fn(() => 'error');
    const player = startPlayer(buildPhotos(3), getOutcome);
    jest.advanceTimersByTime(RETRY_DELAY_MS - 1000);
    expect(getOutcome).toHaveBeenCalledTimes(3);

    getOutcome.mockReturnValue('load');
    jest.advanceTimersByTime(2000);

    expect(player.shownSlides).toHaveLength(1);
});

test('replaces a deleted photo at once with the preloaded one', () => {
    const photos = buildPhotos(3);
    const player = startPlayer(photos);
    jest.advanceTimersByTime(INTERVAL_MS / 2);
    const { current, next } = player.store.getState();

    player.play(photos.filter((photo) => photo.id !== current.photoIds[0]));

    expect(player.store.getState()).toEqual({ previous: null, current: next, next: null });
});

test('does not show a photo that is deleted while it is preloaded', () => {
    const photos = buildPhotos(3);
    const player = startPlayer(photos);
    jest.advanceTimersByTime(INTERVAL_MS / 2);
    const [deletedId] = player.store.getState().next.photoIds;

    player.play(photos.filter((photo) => photo.id !== deletedId));
    runUntilSlideCount(player, 6);

    expect(player.getShownIds()).not.toContain(deletedId);
});

test.each([
    [9, ['contain', 'cover']],
    [10, ['contain', 'cover', 'pair']],
])('with %i photos uses the layouts %j', (photoCount, expectedLayouts) => {
    const player = startPlayer([...buildPhotos(5, PORTRAIT), ...buildPhotos(photoCount - 5)]);

    runUntilSlideCount(player, 200);

    expect(new Set(player.shownSlides.map((slide) => slide.layout))).toEqual(new Set(expectedLayouts));
});
