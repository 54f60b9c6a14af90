const { createHousehold, setServerClock } = require('../support/api');
const { getButton } = require('../support/auth');
const { expect, test } = require('../support/fixtures');
const { capturePhone } = require('../support/screenshots');

const DETAILS_URL = /:\d+\/subscription$/;

function setState(household, state) {
    return household.request('POST', '/dev/subscription', { state });
}

/** Intercepts GET /subscription, but not the navigation to the screen with the same path. */
function routeDetails(page, handleRoute) {
    return page.route(DETAILS_URL, (route) =>
        route.request().isNavigationRequest() ? route.fallback() : handleRoute(route),
    );
}

async function captureWhenVisible(page, text, name) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 20_000 });
    await capturePhone(page, name);
}

let household;

test.beforeEach(async () => {
    household = await createHousehold({ subscription: 'none' });
    await household.addMember();
});

test('from the Paywall to expiry', async ({ openPhone }) => {
    const phone = await openPhone(household);
    await captureWhenVisible(phone, '14 days free', 'paywall');
    await getButton(phone, 'Restore purchase').click();
    await captureWhenVisible(phone, 'subscription to restore', 'paywall-nothing-to-restore');

    await getButton(phone, 'Start trial').click();
    await expect(phone.getByRole('heading', { name: 'Today' })).toBeVisible();
    await setServerClock('2027-01-24T08:00:00Z');
    await captureWhenVisible(phone, 'Your free trial ends', 'subscription-trial-banner');

    await setState(household, 'grace');
    await captureWhenVisible(phone, 'A payment didn’t go through', 'subscription-grace-banner');
    await getButton(phone, 'Details').click();
    await captureWhenVisible(phone, 'Payment problem', 'subscription-grace');

    await setState(household, 'active');
    await captureWhenVisible(phone, 'Renews on', 'subscription-active');

    await setState(household, 'expired');
    await captureWhenVisible(phone, 'Subscription ended', 'subscription-expired');
    await getButton(phone, 'See the plan').click();
    await captureWhenVisible(phone, 'Family plan', 'paywall-expired');
    await getButton(phone, 'Settings').click();
    await captureWhenVisible(phone, 'Subscription ended', 'subscription-card');
});

test('as a co-parent', async ({ openPhone }) => {
    await household.request('POST', '/subscription/purchases', {
        store: 'google',
        purchase_token: `fake.active.${household.token}`,
    });
    const details = await household.request('GET', '/subscription');
    const json = { ...details, is_payer: false, payer_email: 'alexandra.montgomery-fitzgerald@family.example.com' };
    const prepare = (page) =>
        routeDetails(page, async (route) => route.fulfill({ response: await route.fetch(), json }));

    const phone = await openPhone(household, { path: '/subscription', prepare });

    await captureWhenVisible(phone, 'Paid by', 'subscription-co-parent');
});

test('while the plan loads', async ({ openPhone }) => {
    const phone = await openPhone(household, { prepare: (page) => routeDetails(page, () => {}) });

    await captureWhenVisible(phone, 'Restore purchase', 'paywall-loading');
});

test('when the plan does not load', async ({ openPhone }) => {
    const phone = await openPhone(household, { prepare: (page) => routeDetails(page, (route) => route.abort()) });

    await captureWhenVisible(phone, 'Try again', 'paywall-error');
});
