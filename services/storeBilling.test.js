import * as store from 'expo-iap';

import { createStoreBilling } from './storeBilling';

jest.mock('expo-iap', () => ({
    ErrorCode: jest.requireActual('expo-iap').ErrorCode,
    fetchProducts: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
    initConnection: jest.fn(),
    isEligibleForIntroOfferIOS: jest.fn(),
    purchaseErrorListener: jest.fn(),
    purchaseUpdatedListener: jest.fn(),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(),
}));

const PRODUCT_ID = 'family';
const ACCOUNT_TOKEN = 'household-id';
const PURCHASE = { productId: PRODUCT_ID, store: 'apple', purchaseToken: 'jws', purchaseState: 'purchased' };
const TRIAL = { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 2 }, periodCount: 1 };
const RECURRING_PHASE = { formattedPrice: '£39.99', billingPeriod: 'P1Y' };

const APPLE_PRODUCT = {
    id: PRODUCT_ID,
    platform: 'ios',
    displayPrice: '£4.99',
    subscriptionPeriodUnitIOS: 'month',
    subscriptionPeriodNumberIOS: '1',
    subscriptionOffers: [TRIAL],
};
const GOOGLE_BASE_PLAN = { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] } };
const GOOGLE_TRIAL = {
    ...TRIAL,
    offerTokenAndroid: 'trial',
    pricingPhasesAndroid: { pricingPhaseList: [{ formattedPrice: 'Free', billingPeriod: 'P2W' }, RECURRING_PHASE] },
};

let listeners;
let billing;

function mockListener(addListener, eventName) {
    addListener.mockImplementation((listener) => {
        listeners[eventName].add(listener);
        return { remove: () => listeners[eventName].delete(listener) };
    });
}

function emitEvent(eventName, payload) {
    listeners[eventName].forEach((listener) => listener(payload));
}

function startTrialWithEvent(eventName, payload) {
    store.requestPurchase.mockImplementation(async () => emitEvent(eventName, payload));
    return billing.startTrial(PRODUCT_ID, ACCOUNT_TOKEN);
}

function mockGoogleProduct(subscriptionOffers) {
    store.fetchProducts.mockResolvedValue([{ id: PRODUCT_ID, platform: 'android', subscriptionOffers }]);
}

beforeEach(() => {
    listeners = { purchase: new Set(), error: new Set() };
    mockListener(store.purchaseUpdatedListener, 'purchase');
    mockListener(store.purchaseErrorListener, 'error');
    store.fetchProducts.mockResolvedValue([APPLE_PRODUCT]);
    billing = createStoreBilling();
});

test.each([
    [true, { unit: 'week', value: 2 }],
    [false, null],
])('an App Store buyer with eligibility %s gets the trial %j', async (isEligible, trialPeriod) => {
    store.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

    const offer = await billing.getOffer(PRODUCT_ID);

    expect(offer).toEqual({ displayPrice: '£4.99', billingPeriod: { unit: 'month', value: 1 }, trialPeriod });
});

test.each([
    [[GOOGLE_BASE_PLAN, GOOGLE_TRIAL], { unit: 'week', value: 2 }],
    [[GOOGLE_BASE_PLAN], null],
])('Google Play offer list %# shows the recurring price', async (offers, trialPeriod) => {
    mockGoogleProduct(offers);

    const offer = await billing.getOffer(PRODUCT_ID);

    expect(offer).toEqual({ displayPrice: '£39.99', billingPeriod: { unit: 'year', value: 1 }, trialPeriod });
});

test('an App Store purchase carries the account token', async () => {
    const result = await startTrialWithEvent('purchase', PURCHASE);

    expect(result).toEqual({ status: 'purchased', purchase: PURCHASE });
    expect(store.requestPurchase.mock.lastCall[0].request.apple.appAccountToken).toBe(ACCOUNT_TOKEN);
});

test('an App Store transaction that no listener reports still completes the purchase', async () => {
    store.requestPurchase.mockResolvedValue(PURCHASE);

    const result = await billing.startTrial(PRODUCT_ID, ACCOUNT_TOKEN);

    expect(result).toEqual({ status: 'purchased', purchase: PURCHASE });
});

test('a Google Play purchase selects the trial offer', async () => {
    mockGoogleProduct([GOOGLE_BASE_PLAN, GOOGLE_TRIAL]);

    await startTrialWithEvent('purchase', PURCHASE);

    expect(store.requestPurchase.mock.lastCall[0].request.google).toEqual({
        skus: [PRODUCT_ID],
        obfuscatedAccountId: ACCOUNT_TOKEN,
        subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'trial' }],
    });
});

test.each([
    ['error', { code: 'user-cancelled' }, 'cancelled'],
    ['error', { code: 'deferred-payment' }, 'pending'],
    ['purchase', { purchaseState: 'pending' }, 'pending'],
])('the %s event %j gives the status %s', async (eventName, payload, status) => {
    await expect(startTrialWithEvent(eventName, payload)).resolves.toEqual({ status });
});

test('an already-owned subscription resolves to the held purchase', async () => {
    store.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other' }, PURCHASE]);

    const result = await startTrialWithEvent('error', { code: 'already-owned' });

    expect(result).toEqual({ status: 'purchased', purchase: PURCHASE });
});

test('any other store error rejects and leaves no listener', async () => {
    await expect(startTrialWithEvent('error', { code: 'network-error' })).rejects.toEqual({ code: 'network-error' });
    expect([...listeners.purchase, ...listeners.error]).toEqual([]);
});

test('restore ignores a purchase that is not paid yet', async () => {
    store.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);

    await expect(billing.restore(PRODUCT_ID)).resolves.toBeNull();
});

test('a purchase listener hears only purchases made outside startTrial', async () => {
    const listener = jest.fn();
    const laterPurchase = { ...PURCHASE, purchaseToken: 'later' };
    billing.addPurchaseListener(listener);

    await startTrialWithEvent('purchase', PURCHASE);
    emitEvent('purchase', laterPurchase);

    expect(listener.mock.calls).toEqual([[laterPurchase]]);
});
