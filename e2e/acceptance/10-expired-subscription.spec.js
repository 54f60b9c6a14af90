const { setServerClock } = require('../support/api');
const { getButton } = require('../support/auth');
const { expect, test } = require('../support/fixtures');

const EXPIRED_TITLE = 'Your stars are safe';

test.beforeEach(async ({ household }) => {
    await household.addRoutine(await household.addMember());
});

test('a TV opened after expiry shows the expired screen and never its cached dashboard', async ({
    household,
    openTv,
}) => {
    const tv = await openTv(household);
    await expect(tv.getByText('Brush teeth')).toBeVisible();
    await tv.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('Brush teeth')));
    await tv.goto('about:blank');
    await household.request('POST', '/dev/subscription', { state: 'expired' });
    await tv.addInitScript(() => {
        new MutationObserver(() => {
            window.hasShownHouseholdData ||= /Mira|Brush teeth/.test(document.body?.textContent);
        }).observe(document, { childList: true, subtree: true });
    });

    await tv.goto('/');

    await expect(tv.getByText(EXPIRED_TITLE)).toBeVisible();
    expect(await tv.evaluate(() => window.hasShownHouseholdData)).toBe(false);
});

test('an expired TV comes back by itself when a parent subscribes', async ({ household, openPhone, openTv }) => {
    const [phone, tv] = await Promise.all([openPhone(household), openTv(household)]);
    await expect(tv.getByText('Brush teeth')).toBeVisible();

    await setServerClock('2027-03-01T07:42:00Z');
    await expect(tv.getByText(EXPIRED_TITLE)).toBeVisible();
    await expect(tv.getByText('Mira')).toBeHidden();

    await getButton(phone, 'Start trial').click();

    await expect(tv.getByText('Brush teeth')).toBeVisible();
    await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('an expired phone keeps Settings and the Paywall', async ({ household, openPhone }) => {
    await household.request('POST', '/dev/subscription', { state: 'expired' });
    const phone = await openPhone(household, { path: '/routines' });

    await getButton(phone, 'Settings').click();
    await phone.getByRole('button', { name: /^Subscription: Subscription ended/ }).click();
    await getButton(phone, 'See the plan').click();

    await expect(getButton(phone, 'Restore purchase')).toBeVisible();
});
