const { expect, test } = require('./support/fixtures');
const {
    addPhotos,
    choosePhotos,
    createOversizedFile,
    getDemoFiles,
    getVisiblePhotoId,
    renderImageFile,
    skipIdleTimeout,
    WITH_FAKE_TIMERS,
} = require('./support/photos');

/** Returns which of red, green and blue is strongest on the screen of `page` at each of `points`. */
async function getDominantChannels(page, points) {
    const png = await page.screenshot();
    const pixels = await page.evaluate(
        async ({ base64, points }) => {
            const bitmap = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
            const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d', {
                willReadFrequently: true,
            });
            context.drawImage(bitmap, 0, 0);
            return points.map(([x, y]) => [...context.getImageData(x, y, 1, 1).data.slice(0, 3)]);
        },
        { base64: png.toString('base64'), points },
    );
    return pixels.map((pixel) => ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))]);
}

test('a batch with a 16 MB photo adds the others and names that one', async ({ household, openPhone }) => {
    const [first, second, third] = getDemoFiles();
    const phone = await openPhone(household, { path: '/photos' });

    await choosePhotos(phone, [first, createOversizedFile(second), third]);

    await expect(phone.getByText('2 of 500 photos')).toBeVisible();
    await expect(phone.getByText('panorama.jpg')).toBeVisible();
    await expect(phone.getByText('Photos over 15 MB can’t be added.')).toBeVisible();
    expect(await household.request('GET', '/photos')).toHaveLength(2);
});

test('the viewer opens on the tapped photo and pages to the next', async ({ household, openPhone }) => {
    await addPhotos(household, getDemoFiles().slice(0, 4));
    const phone = await openPhone(household, { path: '/photos' });

    await phone.getByRole('button', { name: 'Photo 3' }).click();
    await expect(phone.getByAltText('Photo 3')).toBeInViewport({ ratio: 0.9 });
    await phone.getByRole('button', { name: 'Next photo' }).click();

    await expect(phone.getByRole('heading', { name: '4 of 4' })).toBeVisible();
    await expect(phone.getByAltText('Photo 4')).toBeInViewport({ ratio: 0.9 });
});

test('a portrait is shown whole and unstretched', async ({ browser, household, openTv }) => {
    const background = 'linear-gradient(red 2%, blue 2% 98%, lime 98%)';
    await addPhotos(household, [await renderImageFile(browser, { width: 1080, height: 1920, background })]);
    const tv = await openTv(household, WITH_FAKE_TIMERS);

    await skipIdleTimeout(tv);

    // Scaled to the screen's height, the photo spans x = 656 to 1264.
    const points = [645, 665, 1255, 1275].map((x) => [x, 8]);
    await expect
        .poll(() => getDominantChannels(tv, [...points, [960, 1072]]))
        .toEqual(['blue', 'red', 'red', 'blue', 'green']);
});

test('a deleted photo leaves the TV before its interval ends', async ({ household, openTv }) => {
    await household.request('PATCH', '/household', { slide_seconds: 60 });
    const photos = await addPhotos(household, getDemoFiles().slice(0, 2));
    const tv = await openTv(household, WITH_FAKE_TIMERS);
    await skipIdleTimeout(tv);
    await tv.getByTestId('visible-slide').waitFor();
    const deletedId = await getVisiblePhotoId(tv);

    await household.request('DELETE', `/photos/${deletedId}`);

    await expect.poll(() => getVisiblePhotoId(tv)).toBe(photos.find((photo) => photo.id !== deletedId).id);
});
