const { API_URL } = require('../support/addresses');
const { expect, test } = require('../support/fixtures');
const { addPhotos, choosePhotos, createOversizedFile, getDemoFiles } = require('../support/photos');
const { capturePhone } = require('../support/screenshots');

const PHOTOS_URL = `${API_URL}/photos`;
const leavePending = () => {};

test('grid, selection and viewer', async ({ household, openPhone }) => {
    await addPhotos(household, [...getDemoFiles(), ...getDemoFiles().slice(0, 5)]);
    const phone = await openPhone(household, { path: '/photos' });
    await expect(phone.getByRole('button', { name: 'Photo 12' }).locator('img')).toBeVisible();
    await capturePhone(phone, 'photos-full');

    await phone.getByRole('button', { name: 'Photo 2', exact: true }).click({ delay: 700 });
    await phone.getByRole('checkbox', { name: 'Photo 6' }).click();
    await capturePhone(phone, 'photos-selection');
    await phone.getByRole('button', { name: 'Delete' }).click();
    await capturePhone(phone, 'photos-delete');
    await phone.getByRole('button', { name: 'Delete photos' }).click();

    await phone.getByRole('button', { name: 'Photo 5' }).click();
    await expect(phone.getByAltText('Photo 5')).toBeVisible();
    await capturePhone(phone, 'photos-viewer');
    await phone.network.disconnect();
    await capturePhone(phone, 'photos-viewer-error');
    await phone.getByRole('button', { name: 'Close' }).click();
    await capturePhone(phone, 'photos-offline');
});

test('empty, uploading and failed', async ({ household, openPhone }) => {
    const files = getDemoFiles();
    const phone = await openPhone(household, { path: '/photos' });
    await expect(phone.getByText('Fill the TV with photos')).toBeVisible();
    await capturePhone(phone, 'photos-empty');

    const textFile = {
        ...files[0],
        name: 'Летние каникулы у бабушки в деревне 2026 家族の写真.jpg',
        buffer: Buffer.from('text'),
    };
    await choosePhotos(phone, [files[0], createOversizedFile(files[1]), textFile, files[2]]);
    await expect(phone.getByText('2 of 500 photos')).toBeVisible();
    await capturePhone(phone, 'photos-failed');

    await phone.getByRole('button', { name: 'Dismiss' }).click();
    await phone.route(PHOTOS_URL, leavePending);
    await choosePhotos(phone, files.slice(3, 10));
    await expect(phone.getByText('4 more waiting')).toBeVisible();
    await capturePhone(phone, 'photos-uploading');
});

test('loading', async ({ household, openPhone }) => {
    const phone = await openPhone(household, {
        path: '/photos',
        prepare: (page) => page.route(PHOTOS_URL, leavePending),
    });
    await expect(phone.getByRole('heading', { name: 'Photos' })).toBeVisible();
    await capturePhone(phone, 'photos-loading');
});

test('error', async ({ household, openPhone }) => {
    const prepare = (page) => page.route(PHOTOS_URL, (route) => route.abort());
    const phone = await openPhone(household, { path: '/photos', prepare });
    await expect(phone.getByText('That didn’t load')).toBeVisible();
    await capturePhone(phone, 'photos-error');
});

test('slideshow settings', async ({ household, openPhone }) => {
    const phone = await openPhone(household, { path: '/settings' });
    await phone.getByRole('button', { name: 'Start photos after' }).click();
    await capturePhone(phone, 'photos-idle-timeout');
    await phone.getByRole('button', { name: 'Done' }).click();

    await phone.getByRole('button', { name: 'Night hours' }).click();
    await phone.getByRole('switch', { name: 'Dim the TV at night' }).click();
    await capturePhone(phone, 'photos-night-hours');
    await phone.getByRole('button', { name: 'Save' }).click();
    await expect(phone.getByText('22:00 – 6:00')).toBeVisible();
    await capturePhone(phone, 'photos-settings');
});
