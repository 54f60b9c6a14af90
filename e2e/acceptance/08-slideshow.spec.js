const { createHousehold } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const {
    choosePhotos,
    getDemoFiles,
    getVisiblePhotoId,
    skipIdleTimeout,
    waitForPreloadedSlide,
    WITH_FAKE_TIMERS,
} = require('../support/photos');

test('an idle TV shows the clock and weather, then rotates two uploaded photos', async ({ openPhone, openTv }) => {
    const household = await createHousehold({ idle_minutes: 1, slide_seconds: 60 });
    const tv = await openTv(household, WITH_FAKE_TIMERS);

    await skipIdleTimeout(tv, 1);
    await expect(tv.getByTestId('clock-screen')).toContainText(/7:4\d.*Tuesday, 12 January.*\d°/);

    const phone = await openPhone(household, { path: '/photos' });
    await choosePhotos(phone, getDemoFiles().slice(0, 2));
    await expect(phone.getByText('2 of 500 photos')).toBeVisible();
    await expect(tv.getByTestId('clock-screen')).toBeHidden();
    const firstId = await getVisiblePhotoId(tv);
    const { id: secondId } = (await household.request('GET', '/photos')).find((photo) => photo.id !== firstId);

    await waitForPreloadedSlide(tv);
    await tv.clock.fastForward(20_000);
    expect(await getVisiblePhotoId(tv)).toBe(firstId);

    await tv.clock.fastForward(40_000);
    await expect.poll(() => getVisiblePhotoId(tv)).toBe(secondId);
    await waitForPreloadedSlide(tv);
    await tv.clock.fastForward(60_000);
    await expect.poll(() => getVisiblePhotoId(tv)).toBe(firstId);
});
