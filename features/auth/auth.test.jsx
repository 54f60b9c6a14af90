import { screen } from 'expo-router/testing-library';

import { buildAccount } from '../../test/factories';
import { createErrorReply, createReply } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { pressControl, typeInField } from '../../test/userActions';

const EMAIL = 'sam@example.com';
const SESSION = { token: 'new-token', purpose: 'sign_in', is_password_revoked: false };
const ROUTES = {
    'POST /auth/login': SESSION,
    'POST /auth/signup': SESSION,
    'POST /auth/logout': createReply(204),
    'POST /auth/magic': createReply(202),
    'POST /auth/magic/code': SESSION,
    'POST /auth/magic/token': SESSION,
    'PUT /account/password': createReply(204),
};

function renderSignedOut({ routes, ...options } = {}) {
    return renderPhone({ token: null, routes: { ...ROUTES, ...routes }, ...options });
}

describe('password', () => {
    test('a returning parent signs in and reaches Today', async () => {
        const { server } = await renderSignedOut();

        await typeInField('Email', ` ${EMAIL} `);
        await typeInField('Password', 'purple otter');
        await pressControl('Sign in');

        expect(server.getRequests('POST /auth/login')).toMatchObject([
            { body: { email: EMAIL, password: 'purple otter' } },
        ]);
        expect(screen).toHavePathname('/');
    });

    test('a new parent creates an account and reaches Create Household', async () => {
        await renderSignedOut({ account: buildAccount({ household_id: null }) });

        await pressControl('Create account', 'radio');
        await typeInField('Email', EMAIL);
        await typeInField('Password', 'purple otter');
        await pressControl('Create account');

        expect(screen).toHavePathname('/create-household');
    });

    test('a short new password is refused on the phone', async () => {
        const { server } = await renderSignedOut();

        await pressControl('Create account', 'radio');
        await typeInField('Email', EMAIL);
        await typeInField('Password', 'short');
        await pressControl('Create account');

        expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
        expect(server.getRequests('POST /auth/signup')).toEqual([]);
    });

    test('an unreachable server is explained without a promise to reconnect', async () => {
        const { server } = await renderSignedOut();
        server.setReachable(false);

        await typeInField('Email', EMAIL);
        await pressControl('Email me a sign-in link');

        expect(screen.getByText(/^Can’t reach Starnest/)).toBeOnTheScreen();
        expect(screen.queryByText(/Trying to reconnect/)).not.toBeOnTheScreen();
    });

    test('wrong credentials are explained and the input is kept', async () => {
        await renderSignedOut({ routes: { 'POST /auth/login': createErrorReply(401, 'invalid_credentials') } });

        await typeInField('Email', EMAIL);
        await typeInField('Password', 'wrong');
        await pressControl('Sign in');

        expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
    });
});

describe('emailed link', () => {
    test('asking for a link needs an email', async () => {
        const { server } = await renderSignedOut();

        await pressControl('Email me a sign-in link');

        expect(screen.getByText('Enter an email.')).toBeOnTheScreen();
        expect(server.getRequests('POST /auth/magic')).toEqual([]);
    });

    test('the typed code signs in', async () => {
        const { server } = await renderSignedOut();

        await typeInField('Email', EMAIL);
        await pressControl('Email me a sign-in link');
        await typeInField('Code', 'k7m-4qx');
        await pressControl('Continue');

        expect(server.getRequests('POST /auth/magic/code')).toMatchObject([{ body: { email: EMAIL, code: 'K7M4QX' } }]);
        expect(screen).toHavePathname('/');
    });

    test('a lockout says how long it lasts', async () => {
        const lockout = createErrorReply(429, 'locked_out', { headers: { 'Retry-After': '600' } });
        await renderSignedOut({ path: `/magic-link?email=${EMAIL}`, routes: { 'POST /auth/magic/code': lockout } });

        await typeInField('Code', 'K7M4QX');
        await pressControl('Continue');

        expect(screen.getByText(/try again in 10 minutes/)).toBeOnTheScreen();
    });

    test('a deep link signs in from a cold start', async () => {
        const { server, services } = await renderSignedOut({ path: '/magic-link?token=abc' });

        expect(server.getRequests('POST /auth/magic/token')).toMatchObject([{ body: { link_token: 'abc' } }]);
        expect(await services.secureStorage.getItem('starnest.token')).toBe('new-token');
        expect(screen).toHavePathname('/');
    });

    test('an expired link leads back to sign in', async () => {
        const routes = { 'POST /auth/magic/token': createErrorReply(401, 'invalid_sign_in_code') };
        await renderSignedOut({ path: '/magic-link?token=abc', routes });

        await pressControl('Back to sign in');

        expect(screen).toHavePathname('/sign-in');
    });

    test('a link replaces a session only after confirmation', async () => {
        const { server, services } = await renderPhone({ path: '/magic-link?token=abc', routes: ROUTES });
        expect(server.getRequests('POST /auth/magic/token')).toEqual([]);

        await pressControl('Use this link');

        expect(server.getRequests('POST /auth/logout')).toHaveLength(1);
        expect(await services.secureStorage.getItem('starnest.token')).toBe('new-token');
    });

    test('a forgotten password is replaced after the code', async () => {
        const routes = { 'POST /auth/magic/code': { ...SESSION, purpose: 'reset_password' } };
        const { server } = await renderSignedOut({ routes });

        await typeInField('Email', EMAIL);
        await pressControl('Forgot?');
        await typeInField('Code', 'K7M4QX');
        await pressControl('Continue');
        await typeInField('New password', 'purple otter');
        await pressControl('Save password');

        expect(server.getRequests('POST /auth/magic')).toMatchObject([
            { body: { email: EMAIL, purpose: 'reset_password' } },
        ]);
        expect(server.getRequests('PUT /account/password')).toMatchObject([{ body: { new_password: 'purple otter' } }]);
        expect(screen).toHavePathname('/');
    });

    test('the first link explains the cleared password and leads to the review', async () => {
        await renderSignedOut({
            path: '/magic-link?token=abc',
            account: buildAccount({ needs_review: true }),
            routes: { 'POST /auth/magic/token': { ...SESSION, is_password_revoked: true } },
        });
        expect(screen.getByText(/we cleared the password/)).toBeOnTheScreen();

        await pressControl('Not now');

        expect(screen).toHavePathname('/account-review');
    });
});

test('the review lists parents and TVs until it is confirmed', async () => {
    const account = buildAccount({ needs_review: true });
    const routes = {
        'GET /parents': [account, buildAccount({ email: 'stranger@example.com', is_owner: false })],
        'GET /tv/devices': [{ id: 'tv', name: 'Unknown TV', is_online: true, last_seen_at: '2027-01-12T07:42:00Z' }],
        'POST /account/review': () => void (account.needs_review = false),
    };
    await renderPhone({ account, routes });
    expect(screen.getByText('stranger@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Unknown TV')).toBeOnTheScreen();

    await pressControl('These are all ours');

    expect(screen).toHavePathname('/');
});
