const { API_URL } = require('../support/addresses');
const { callApi, createHousehold, createParent, setServerClock } = require('../support/api');
const { getButton } = require('../support/auth');
const { expect, test } = require('../support/fixtures');
const { addChild, fillHouseholdForm, submitPairingCode } = require('../support/household');
const { capturePhone } = require('../support/screenshots');

const MEMBERS = [
    { name: 'Mira', color: '#FF8A65', avatar: '🦊' },
    { name: 'Theo', color: '#44C8CA', avatar: '🐙' },
    { name: 'Juno', color: '#C9A8F0', avatar: '🦄' },
    { name: 'Sam', color: '#64B5F6', avatar: '🐻', role: 'parent' },
    { name: 'Maximiliana Wolfeschlegelstein', color: '#101060', avatar: '🦖' },
    { name: 'さくら', color: '#F48FB1', avatar: '🐼' },
    { name: 'ليلى', color: '#FFD54F', avatar: '🦔' },
    { name: 'Александра', color: '#81C784', avatar: '👵', role: 'parent' },
];

async function captureWhenVisible(page, text, name) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await capturePhone(page, name);
}

const stallRequests = (path) => (page) => page.route(`${API_URL}${path}*`, () => undefined);
const failRequests = (path) => (page) => page.route(`${API_URL}${path}*`, (route) => route.abort());

test('first run', async ({ openPhone }) => {
    const page = await openPhone(await createParent());
    await captureWhenVisible(page, 'Your household', 'create-household');
    await getButton(page, 'Create household').click();
    await captureWhenVisible(page, 'Enter a name.', 'create-household-invalid');

    await page.getByRole('button', { name: 'Town or city' }).click();
    await captureWhenVisible(page, 'Where do you live?', 'city-search-empty');
    await page.getByRole('textbox', { name: 'Search for a town or city' }).fill('spring');
    await captureWhenVisible(page, 'Springfield', 'city-search');
    await getButton(page, 'Close').click();
    await page.getByRole('button', { name: 'Time zone' }).click();
    await captureWhenVisible(page, 'Africa / Accra', 'time-zone-search');
    await getButton(page, 'Close').click();

    await fillHouseholdForm(page);
    await getButton(page, 'Create household').click();
    await captureWhenVisible(page, 'Who lives here?', 'add-members-empty');
    await addChild(page, 'Mira');
    await captureWhenVisible(page, 'Continue', 'add-members');
});

test('members', async ({ household, openPhone }) => {
    const page = await openPhone(household, { path: '/members' });
    await captureWhenVisible(page, 'Nobody here yet', 'members-empty');
    for (const [index, member] of MEMBERS.entries()) {
        await household.addMember(member);
        if ([1, 4, 8].includes(index + 1)) await captureWhenVisible(page, member.name, `members-${index + 1}`);
    }

    await page.getByRole('button', { name: 'Mira' }).click();
    await captureWhenVisible(page, 'Edit member', 'member-editor');
    await getButton(page, 'More pictures').click();
    await captureWhenVisible(page, 'Characters', 'emoji-picker');
    await page.getByRole('radio', { name: 'rocket' }).click();
    await page.getByRole('radio', { name: 'Another colour' }).click();
    await captureWhenVisible(page, 'Choose a colour', 'color-wheel');
    await getButton(page, 'Done').click();
    await getButton(page, 'Delete member').click();
    await captureWhenVisible(page, 'Delete Mira?', 'member-delete');
    await getButton(page, 'Cancel').click();
    await page.network.disconnect();
    await getButton(page, 'Save').click();
    await captureWhenVisible(page, 'Can’t reach Starnest', 'member-editor-offline');
});

test('TVs', async ({ household, openPhone }) => {
    const page = await openPhone(household, { path: '/tvs' });
    await captureWhenVisible(page, 'No TVs yet', 'tvs-empty');
    await household.pairTv('The big television in the upstairs playroom');
    await setServerClock('2027-01-12T10:42:00Z');

    await getButton(page, 'Pair a TV').click();
    await captureWhenVisible(page, 'Code on the TV', 'pair-tv');
    await getButton(page, 'Scan the code').click();
    await captureWhenVisible(page, 'Camera access is off', 'pair-tv-camera-denied');
    await getButton(page, 'Type the code instead').click();
    await submitPairingCode(page, 'K7M4QX');
    await captureWhenVisible(page, 'doesn’t match a TV', 'pair-tv-wrong-code');
    await submitPairingCode(page, (await callApi('POST', '/tv/devices')).pairing_code);
    await captureWhenVisible(page, 'TV paired', 'pair-tv-done');

    await getButton(page, 'Done').click();
    await captureWhenVisible(page, 'Last seen', 'tvs');
    await page.getByRole('button', { name: 'Living room TV' }).click();
    await captureWhenVisible(page, 'Edit TV', 'tv-editor');
    await getButton(page, 'Remove TV').click();
    await captureWhenVisible(page, 'Remove Living room TV?', 'tv-removal');
});

test('Settings', async ({ openPhone }) => {
    const household = await createHousehold({ subscription: 'trial' });
    await household.addMember();
    await household.pairTv();
    const page = await openPhone(household, { path: '/settings' });
    await captureWhenVisible(page, 'Online', 'settings');
    await page.getByText(/^Starnest \d/).scrollIntoViewIfNeeded();
    await capturePhone(page, 'settings-end');
    await page.getByRole('button', { name: 'Temperature' }).click();
    await captureWhenVisible(page, '°F', 'settings-option');
    await page.network.disconnect();
    await page.getByRole('radio', { name: '°F' }).click();
    await captureWhenVisible(page, 'Can’t reach Starnest', 'settings-offline');

    const expiredPage = await openPhone(await createHousehold({ subscription: 'expired' }), { path: '/settings' });
    await captureWhenVisible(expiredPage, 'Members', 'settings-expired');
});

test('loading and errors', async ({ household, openPhone }) => {
    const screens = [
        { name: 'start', path: '/', apiPath: '/account' },
        { name: 'settings', path: '/settings', apiPath: '/sync' },
        { name: 'members', path: '/members', apiPath: '/sync' },
        { name: 'tvs', path: '/tvs', apiPath: '/tv/devices' },
    ];
    for (const { name, path, apiPath } of screens) {
        const loadingPage = await openPhone(household, { path, prepare: stallRequests(apiPath) });
        await expect(loadingPage.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
        await capturePhone(loadingPage, `${name}-loading`);
        await loadingPage.close();
        const errorPage = await openPhone(household, { path, prepare: failRequests(apiPath) });
        await captureWhenVisible(errorPage, 'That didn’t load', `${name}-error`);
        await errorPage.close();
    }
    await captureWhenVisible(await openPhone(household, { path: '/missing' }), 'leads nowhere', 'not-found');
});
