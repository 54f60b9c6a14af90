import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { buildHousehold, buildMember, buildSnapshot } from '../../test/factories';
import { createErrorReply, startMockServer } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { advanceTime, flushRequests } from '../../test/timers';
import { pressControl } from '../../test/userActions';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const PURCHASE_ROUTE = 'POST /subscription/purchases';
const HELD_PURCHASE = { store: 'apple', purchaseToken: 'held-token' };
const MANAGE_URL = 'https://store.example.com/manage';
const RETRY_DURATION_MS = 30_000;

function buildDetails({ state, expires_at = '2027-02-12T09:00:00Z', ...overrides }) {
    return {
        state,
        expires_at,
        period_ends_at: expires_at,
        will_renew: state !== 'none' && state !== 'expired',
        store: 'apple',
        payer_email: 'sam@example.com',
        is_payer: true,
        manage_url: MANAGE_URL,
        product_id: 'family',
        account_token: buildHousehold().id,
        terms_url: 'https://example.com/terms',
        privacy_url: 'https://example.com/privacy',
        ...overrides,
    };
}

/** Renders the phone against a server that starts a trial for any purchase, unless `routes` say otherwise. */
async function renderSubscription({ path = '/', billing: billingOverrides, routes, ...subscription }) {
    let details = buildDetails({ state: 'none', ...subscription });
    const getSummary = () => ({ state: details.state, expires_at: details.expires_at });
    const server = startMockServer({
        snapshot: buildSnapshot({ members: [buildMember()], subscription: getSummary() }),
    });

    function grantAccess() {
        details = buildDetails({ state: 'trial' });
        server.snapshot = { ...server.snapshot, subscription: getSummary(), version: server.snapshot.version + 1 };
        return details;
    }

    Object.assign(server.routes, { 'GET /subscription': () => details, [PURCHASE_ROUTE]: grantAccess }, routes);
    const billing = { ...createFakeBilling(), ...billingOverrides };
    jest.spyOn(billing, 'startTrial');
    jest.spyOn(billing, 'finishPurchase');
    await renderPhone({ path, server, services: { billing } });
    await flushRequests();
    return { server, billing, grantAccess };
}

describe('the Paywall', () => {
    test("shows the store's own price and trial length", async () => {
        const offer = {
            displayPrice: '12,99 €',
            billingPeriod: { unit: 'month', value: 3 },
            trialPeriod: { unit: 'week', value: 1 },
        };
        await renderSubscription({ billing: { getOffer: async () => offer } });

        expect(screen.getByText('1 week free')).toBeOnTheScreen();
        expect(screen.getByText('then 12,99 € every 3 months')).toBeOnTheScreen();
    });

    test('promises no trial to a buyer who has had one', async () => {
        const offer = { displayPrice: '$4.99', billingPeriod: { unit: 'month', value: 1 }, trialPeriod: null };
        await renderSubscription({ state: 'expired', billing: { getOffer: async () => offer } });

        expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
        expect(screen.queryByText(/free/)).not.toBeOnTheScreen();
    });

    test('"Start trial" buys for this household and opens Today', async () => {
        const { billing } = await renderSubscription({});

        await pressControl('Start trial');

        expect(billing.startTrial).toHaveBeenCalledWith('family', buildHousehold().id);
        expect(billing.finishPurchase).toHaveBeenCalledTimes(1);
        expect(screen).toHavePathname('/');
    });

    test('a cancelled purchase shows no error and sends nothing', async () => {
        const { server } = await renderSubscription({ billing: { startTrial: async () => ({ status: 'cancelled' }) } });

        await pressControl('Start trial');

        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
        expect(server.getRequests(PURCHASE_ROUTE)).toEqual([]);
    });

    test('a pending payment is explained, and unlocks the app when it completes', async () => {
        const { billing } = await renderSubscription({ billing: { startTrial: async () => ({ status: 'pending' }) } });
        await pressControl('Start trial');
        expect(screen.getByText(/still waiting for that payment/)).toBeOnTheScreen();

        act(() => billing.deliverPurchase());
        await flushRequests();

        expect(screen).toHavePathname('/');
    });

    test('a purchase that the server could not verify stays unfinished', async () => {
        const routes = { [PURCHASE_ROUTE]: createErrorReply(503, 'store_unavailable') };
        const { billing } = await renderSubscription({ routes });

        await pressControl('Start trial');

        expect(screen.getByText(/Your purchase is safe/)).toBeOnTheScreen();
        expect(billing.finishPurchase).not.toHaveBeenCalled();
    });

    test('a second parent is not sold a subscription that the first has just bought', async () => {
        const { billing, grantAccess } = await renderSubscription({});
        grantAccess();

        await pressControl('Start trial');

        expect(billing.startTrial).not.toHaveBeenCalled();
        expect(screen).toHavePathname('/');
    });

    test('a purchase that was interrupted is submitted with no tap', async () => {
        const { server } = await renderSubscription({ billing: { getEntitlement: async () => HELD_PURCHASE } });

        expect(server.getRequests(PURCHASE_ROUTE)[0].body).toEqual({ store: 'apple', purchase_token: 'held-token' });
        expect(screen).toHavePathname('/');
    });

    test('Restore unlocks the app', async () => {
        await renderSubscription({ billing: { restore: async () => HELD_PURCHASE } });

        await pressControl('Restore purchase');

        expect(screen).toHavePathname('/');
    });

    test('Restore says when the store holds nothing', async () => {
        await renderSubscription({});

        await pressControl('Restore purchase');

        expect(screen.getByText(/no Starnest subscription to restore/)).toBeOnTheScreen();
    });

    test("Restore explains another household's purchase", async () => {
        const routes = { [PURCHASE_ROUTE]: createErrorReply(409, 'purchase_in_use') };
        await renderSubscription({ routes, billing: { restore: async () => HELD_PURCHASE } });

        await pressControl('Restore purchase');

        expect(screen.getByRole('alert')).toHaveTextContent('That subscription belongs to another household.');
    });

    test('an unreachable store can be retried', async () => {
        const getOffer = jest.fn().mockRejectedValue(new Error('Billing is unavailable.'));
        await renderSubscription({ billing: { getOffer } });
        await advanceTime(RETRY_DURATION_MS);
        expect(screen.getByRole('alert')).toHaveTextContent(/The store isn’t answering/);

        getOffer.mockImplementation(createFakeBilling().getOffer);
        await pressControl('Try again');

        expect(screen.getByRole('button', { name: 'Start trial' })).toBeOnTheScreen();
    });

    test("opens the operator's terms", async () => {
        await renderSubscription({});

        await pressControl('Terms', 'link');

        expect(openURL).toHaveBeenLastCalledWith('https://example.com/terms');
    });
});

describe('Settings', () => {
    test.each([
        [{ state: 'active' }, 'Renews on 12 February 2027'],
        [{ state: 'active', will_renew: false }, 'Runs until 12 February 2027'],
        [{ state: 'trial' }, 'First payment on 12 February 2027'],
        [{ state: 'expired', expires_at: '2027-01-10T09:00:00Z' }, 'Ended on 10 January 2027'],
    ])('describes %j as "%s"', async (subscription, expectedText) => {
        await renderSubscription({ path: '/settings', ...subscription });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test("leads the payer to the store's management page", async () => {
        await renderSubscription({ path: '/settings', state: 'active' });

        await pressControl(/^Subscription: Family plan/);
        await pressControl(/Manage subscription/, 'link');

        expect(openURL).toHaveBeenLastCalledWith(MANAGE_URL);
    });

    test('tells a co-parent who pays and through which store', async () => {
        await renderSubscription({ path: '/subscription', state: 'active', is_payer: false, store: 'google' });

        expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
        expect(screen.getByText('Google Play')).toBeOnTheScreen();
        expect(screen.queryByText('Manage subscription')).not.toBeOnTheScreen();
    });
});

describe('the banner on Today', () => {
    test.each([
        [{ state: 'grace' }, /keeps working until 12 February/],
        [{ state: 'trial', expires_at: '2027-01-15T07:00:00Z' }, 'Your free trial ends in 3 days.'],
        [{ state: 'trial', expires_at: '2027-01-13T07:00:00Z' }, 'Your free trial ends tomorrow.'],
    ])('is shown for %j', async (subscription, expectedText) => {
        await renderSubscription(subscription);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('is absent earlier in the trial', async () => {
        await renderSubscription({ state: 'trial', expires_at: '2027-01-15T08:00:00Z' });

        expect(screen.getByText('Mira')).toBeOnTheScreen();
        expect(screen.queryByText(/free trial ends/)).not.toBeOnTheScreen();
    });
});
