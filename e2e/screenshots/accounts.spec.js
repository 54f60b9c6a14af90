const { API_URL } = require('../support/addresses');
const { callApi, createHousehold, createParent, generateEmail } = require('../support/api');
const { getButton, getLastEmail, requestEmail, signIn } = require('../support/auth');
const { test } = require('../support/fixtures');
const { capturePhone } = require('../support/screenshots');

const LONG_HOUSEHOLD_NAME = '山田家 and the Featherstonehaugh-Cholmondeleys of Upper Slaughter';

async function captureAt(page, text, name) {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await capturePhone(page, name);
}

async function createInvitationCode(household) {
    return (await household.request('POST', '/invitations', {})).code;
}

async function addCoParent(household, email) {
    const parent = await createParent(email);
    await parent.request('POST', '/invitations/accept', { code: await createInvitationCode(household) });
    return parent;
}

/** Leaves requests to the API's `path` unanswered. */
function stallRequests(path) {
    return (page) => page.route(API_URL + path, () => {});
}

function failRequests(path) {
    return (page) => page.route(API_URL + path, (route) => route.abort());
}

test('sign in', async ({ openPhone }) => {
    const phone = await openPhone();
    await captureAt(phone, 'Calmer mornings', 'sign-in');
    await signIn(phone, { email: generateEmail(), password: 'not the password' });
    await captureAt(phone, 'don’t match', 'sign-in-refused');
    await phone.getByRole('radio', { name: 'Create account' }).click();
    await phone.getByRole('textbox', { name: 'Password' }).fill('short');
    await getButton(phone, 'Create account').click();
    await captureAt(phone, 'Use at least', 'sign-up-invalid');
    await phone.network.disconnect();
    await getButton(phone, 'Email me a sign-in link').click();
    await captureAt(phone, 'Can’t reach', 'sign-in-offline');
});

test('code, new password and review', async ({ household, openPhone }) => {
    await household.pairTv();
    await addCoParent(household);
    const phone = await openPhone();
    const codeInput = phone.getByRole('textbox', { name: 'Code' });
    await requestEmail(phone, household.email, 'Email me a sign-in link');
    await capturePhone(phone, 'sign-in-code');
    await codeInput.fill('K7M4QX');
    await getButton(phone, 'Continue').click();
    await captureAt(phone, 'wrong or has expired', 'sign-in-code-refused');
    await codeInput.fill((await getLastEmail(household.email)).code);
    await getButton(phone, 'Continue').click();
    await captureAt(phone, 'Choose a new password', 'new-password');
    await getButton(phone, 'Not now').click();
    await captureAt(phone, 'Living room TV', 'account-review');
});

test('opened link', async ({ household, openPhone }) => {
    const path = '/magic-link?token=expired';
    const loadingPhone = await openPhone(null, { path, prepare: stallRequests('/auth/magic/token') });
    await captureAt(loadingPhone, 'Signing you in', 'magic-link-loading');
    const offlinePhone = await openPhone(null, { path, prepare: failRequests('/auth/magic/token') });
    await captureAt(offlinePhone, 'Couldn’t sign you in', 'magic-link-offline');
    const phone = await openPhone(household, { path });
    await captureAt(phone, 'already signed in', 'magic-link-signed-in');
    await getButton(phone, 'Use this link').click();
    await captureAt(phone, 'has expired', 'magic-link-expired');
});

test('parents', async ({ household, openPhone }) => {
    const phone = await openPhone(household, { path: '/parents' });
    await captureAt(phone, 'Share the load', 'parents-empty');
    await getButton(phone, 'Invite with a link').click();
    await captureAt(phone, 'Invitation ready', 'invitation-link');
    await phone.reload();
    await getButton(phone, 'Invite by email').click();
    await captureAt(phone, 'Their email', 'invitation-email');
    const { email } = await addCoParent(household, `alexandra.featherstonehaugh.cholmondeley.${generateEmail()}`);
    await addCoParent(household);
    await household.request('POST', '/invitations', { email: generateEmail() });
    await household.request('POST', '/invitations', { email: `grandma.josephine.${generateEmail()}` });
    await phone.reload();
    await captureAt(phone, 'room for 6 parents', 'parents-full');
    await phone.getByText(email).click();
    await captureAt(phone, 'Make owner', 'parent-menu');
    await getButton(phone, 'Remove from household').click();
    await captureAt(phone, 'Remove this parent?', 'parent-removal');
});

test('parents while loading and after a failure', async ({ household, openPhone }) => {
    const path = '/parents';
    const loadingPhone = await openPhone(household, { path, prepare: stallRequests(path) });
    await captureAt(loadingPhone, 'Parents', 'parents-loading');
    const failedPhone = await openPhone(household, { path, prepare: failRequests(path) });
    await captureAt(failedPhone, 'Try again', 'parents-error');
});

test('join', async ({ household, openPhone }) => {
    const path = `/join?code=${await createInvitationCode(household)}`;
    const longNameCode = await createInvitationCode(await createHousehold({ name: LONG_HOUSEHOLD_NAME }));
    await captureAt(await openPhone(null, { path: '/join' }), 'Join your family', 'join-code');
    await captureAt(await openPhone(null, { path: '/join?code=22222-22222' }), 'has expired', 'join-expired');
    await captureAt(await openPhone(null, { path }), 'invited you', 'join-signed-out');
    await captureAt(await openPhone(await createParent(), { path }), 'Joining as', 'join-newcomer');
    const phone = await openPhone(household, { path });
    await captureAt(phone, 'You’re in', 'join-already-member');
    await phone.goto(`/join?code=${longNameCode}`);
    await captureAt(phone, 'Joining as', 'join-sole-owner');
});

test('account section and deletion', async ({ household, openPhone }) => {
    const coParent = await addCoParent(household);
    const phone = await openPhone(household, { path: '/settings' });
    await phone.setViewportSize({ width: 360, height: 740 });
    await getButton(phone, 'Delete account').scrollIntoViewIfNeeded();
    await capturePhone(phone, 'settings-account');
    await getButton(phone, 'Change password').click();
    await captureAt(phone, 'Current password', 'change-password');
    await phone.goto('/delete-account');
    await captureAt(phone, 'Hand over first?', 'delete-account-owner');
    await getButton(phone, 'Delete account and household').click();
    await captureAt(phone, 'can’t be undone', 'delete-account-confirmation');
    const path = '/delete-account';
    await captureAt(await openPhone(coParent, { path }), 'You leave', 'delete-account-co-parent');
    await captureAt(await openPhone(await createParent(), { path }), 'for good', 'delete-account-no-household');
});

test('emails and landing pages', async ({ household, page }) => {
    const email = generateEmail();
    const senders = {
        'sign-in': () => callApi('POST', '/auth/magic', { body: { email } }),
        'reset-password': () => callApi('POST', '/auth/magic', { body: { email, purpose: 'reset_password' } }),
        invitation: () => household.request('POST', '/invitations', { email }),
    };
    for (const [name, sendEmail] of Object.entries(senders)) {
        await sendEmail();
        const { html, url } = await getLastEmail(email);
        await page.goto('about:blank');
        await page.setContent(html);
        await capturePhone(page, `email-${name}`);
        await page.goto(url);
        await captureAt(page, 'Open Starnest', `landing-${name}`);
    }
    await page.goto(`${API_URL}/links/sign-in`);
    await captureAt(page, 'incomplete', 'landing-incomplete');
});
