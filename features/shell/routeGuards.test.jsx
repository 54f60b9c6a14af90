import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAccount, buildMember, buildSnapshot } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { advanceTime, flushRequests } from '../../test/timers';
import { pressControl, typeInField } from '../../test/userActions';

const EXPIRED = { state: 'expired', expires_at: '2027-01-01T00:00:00Z' };
const NEVER_SUBSCRIBED = { state: 'none', expires_at: null };

const buildSnapshotWith = (subscription, members = [buildMember()]) => buildSnapshot({ subscription, members });

async function pushSnapshot(server, changes) {
    await act(async () => server.updateSnapshot(changes));
    await flushRequests();
}

test.each([
    ['a signed-out user', { token: null }, '/sign-in'],
    ['an account without a household', { account: buildAccount({ household_id: null }) }, '/create-household'],
    ['an account that needs a review', { account: buildAccount({ needs_review: true }) }, '/account-review'],
    ['a new household without members', { snapshot: buildSnapshotWith(NEVER_SUBSCRIBED, []) }, '/add-members'],
    ['a new household with members', { snapshot: buildSnapshotWith(NEVER_SUBSCRIBED) }, '/paywall'],
    ['an expired household', { snapshot: buildSnapshotWith(EXPIRED, []) }, '/paywall'],
    ['a household in its grace period', { snapshot: buildSnapshotWith({ ...EXPIRED, state: 'grace' }) }, '/'],
])('%s starts on the first screen of that state', async (_name, options, expectedPath) => {
    const { view } = await renderPhone(options);

    expect(view.getPathname()).toBe(expectedPath);
});

test.each([
    ['/settings', '/settings'],
    ['/members', '/members'],
    ['/pair-tv', '/pair-tv'],
    ['/routines', '/paywall'],
    ['/calendars', '/paywall'],
])('without a subscription, a link to %s opens %s', async (path, expectedPath) => {
    const { view } = await renderPhone({ path, snapshot: buildSnapshotWith(EXPIRED) });

    expect(view.getPathname()).toBe(expectedPath);
});

test('the Paywall gives way to Today when the subscription starts', async () => {
    const { server, view } = await renderPhone({ snapshot: buildSnapshotWith(EXPIRED) });

    await pushSnapshot(server, { subscription: buildSnapshot().subscription });

    expect(view.getPathname()).toBe('/');
});

test('without a subscription, Back from Settings returns to the one Paywall', async () => {
    const { view } = await renderPhone({ snapshot: buildSnapshotWith(EXPIRED) });
    await pressControl('Settings');

    await act(async () => router.back());

    expect([view.getPathname(), router.canGoBack()]).toEqual(['/paywall', false]);
});

test('once the subscription starts, Back from a tab returns to Today', async () => {
    const { server, view } = await renderPhone({ snapshot: buildSnapshotWith(EXPIRED) });
    await pushSnapshot(server, { subscription: buildSnapshot().subscription });
    await pressControl('Settings', 'tab');

    await act(async () => router.back());

    expect(view.getPathname()).toBe('/');
});

test('an open tab gives way to the Paywall when the subscription expires', async () => {
    const { server, view } = await renderPhone({ path: '/routines' });

    await pushSnapshot(server, { subscription: EXPIRED });

    expect(view.getPathname()).toBe('/paywall');
});

test('a revoked session leaves no screen to go back to', async () => {
    const { server, view } = await renderPhone({ path: '/settings' });
    await pressControl(/^Members/);

    server.routes['GET /sync'] = createErrorReply(401, 'not_authenticated');
    await pushSnapshot(server, {});

    expect([view.getPathname(), router.canGoBack()]).toEqual(['/sign-in', false]);
});

test('a pairing link from a cold start survives sign-in', async () => {
    const routes = { 'POST /auth/login': { token: 'new-token', account: buildAccount() } };
    await renderPhone({ path: '/pair-tv?code=K7M4QX', token: null, routes });

    await typeInField('Email', 'sam@example.com');
    await typeInField('Password', 'correct-horse-battery');
    await pressControl('Sign in');

    expect(screen.getByLabelText('Code on the TV')).toHaveDisplayValue('K7M4QX');
});

test('the tab bar opens a tab and marks it as selected', async () => {
    const { view } = await renderPhone();

    await pressControl('Settings', 'tab');

    expect(view.getPathname()).toBe('/settings');
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('an account that cannot be loaded offers a retry', async () => {
    const { server } = await renderPhone({ routes: { 'GET /account': createErrorReply(503, 'service_unavailable') } });
    await advanceTime(5000);

    server.routes['GET /account'] = buildAccount();
    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('an unknown link offers a way into the app', async () => {
    const { view } = await renderPhone({ path: '/no-such-screen' });

    await pressControl('Open Starnest');

    expect(view.getPathname()).toBe('/');
});

test('a rendering error shows the recovery screen, which restarts the app', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { server } = await renderPhone({
        path: '/members',
        snapshot: buildSnapshot({ members: [buildMember({ avatar: null })] }),
    });

    server.updateSnapshot({ members: [buildMember()] });
    await pressControl('Restart Starnest');

    expect(screen.getByText('Mira')).toBeOnTheScreen();
    consoleError.mockRestore();
});
