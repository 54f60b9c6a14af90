import {
    ErrorCode,
    fetchProducts,
    finishTransaction,
    getAvailablePurchases,
    initConnection,
    isEligibleForIntroOfferIOS,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
} from 'expo-iap';

/**
 * @typedef {{ unit: 'day' | 'week' | 'month' | 'year', value: number }} Period
 * @typedef {{ displayPrice: string, billingPeriod: Period, trialPeriod: Period | null }} Offer
 * @typedef {{ store: 'apple' | 'google', purchaseToken: string }} Purchase
 * @typedef {{ status: 'purchased', purchase: Purchase } | { status: 'cancelled' | 'pending' }} PurchaseResult
 *
 * @typedef {object} Billing
 * @property {(productId: string) => Promise<Offer>} getOffer The store's price, and the trial if this buyer has one.
 * @property {(productId: string) => Promise<Purchase | null>} getEntitlement The held purchase, with no prompt.
 * @property {(productId: string, accountToken: string) => Promise<PurchaseResult>} startTrial Opens the store's sheet.
 * @property {(productId: string) => Promise<Purchase | null>} restore Can ask the buyer to sign in to the store.
 * @property {(purchase: Purchase) => Promise<void>} finishPurchase Call after the server has verified `purchase`.
 * @property {(listener: (purchase: Purchase) => void) => () => void} addPurchaseListener Reports purchases that
 *     complete outside `startTrial`, such as an approved pending payment. Returns the function that removes it.
 */

const UNIT_BY_DESIGNATOR = { D: 'day', W: 'week', M: 'month', Y: 'year' };
const STATUS_BY_ERROR_CODE = {
    [ErrorCode.UserCancelled]: 'cancelled',
    [ErrorCode.DeferredPayment]: 'pending',
    [ErrorCode.Pending]: 'pending',
};

/** Parses the single-unit ISO 8601 durations that Google Play uses, such as "P2W". */
function parsePeriod(duration) {
    const [, value, designator] = duration.match(/^P(\d+)([DWMY])/);
    return { unit: UNIT_BY_DESIGNATOR[designator], value: Number(value) };
}

function isFreeTrial(offer) {
    return offer.paymentMode === 'free-trial';
}

function getTrialPeriod(offer) {
    return { unit: offer.period.unit, value: offer.period.value * (offer.periodCount || 1) };
}

/** Google Play lists only the offers that this buyer is eligible for. The base plan has a single pricing phase. */
function selectGoogleOffer({ subscriptionOffers }) {
    return (
        subscriptionOffers.find(isFreeTrial) ??
        subscriptionOffers.find((offer) => offer.pricingPhasesAndroid.pricingPhaseList.length === 1)
    );
}

function describeGoogleOffer(product) {
    const offer = selectGoogleOffer(product);
    const recurringPhase = offer.pricingPhasesAndroid.pricingPhaseList.at(-1);
    return {
        displayPrice: recurringPhase.formattedPrice,
        billingPeriod: parsePeriod(recurringPhase.billingPeriod),
        trialPeriod: isFreeTrial(offer) ? getTrialPeriod(offer) : null,
    };
}

async function describeAppleOffer(product) {
    const trial = product.subscriptionOffers?.find((offer) => offer.type === 'introductory' && isFreeTrial(offer));
    const isEligible = trial !== undefined && (await isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS));
    return {
        displayPrice: product.displayPrice,
        billingPeriod: { unit: product.subscriptionPeriodUnitIOS, value: Number(product.subscriptionPeriodNumberIOS) },
        trialPeriod: isEligible ? getTrialPeriod(trial) : null,
    };
}

async function fetchProduct(productId) {
    const [product] = await fetchProducts({ skus: [productId], type: 'subs' });
    if (!product) {
        throw new Error(`The store has no subscription with productId ${productId}.`);
    }
    return product;
}

function buildPurchaseRequest(product, accountToken) {
    if (product.platform === 'ios') {
        return { apple: { sku: product.id, appAccountToken: accountToken } };
    }
    const subscriptionOffers = [{ sku: product.id, offerToken: selectGoogleOffer(product).offerTokenAndroid }];
    return { google: { skus: [product.id], obfuscatedAccountId: accountToken, subscriptionOffers } };
}

/**
 * The store reports the outcome through its listeners. On iOS they skip a transaction that they have reported before,
 * such as one whose verification failed, so the result of requestPurchase() counts too.
 */
function waitForPurchase(product, accountToken) {
    const subscriptions = [];
    return new Promise((resolve, reject) => {
        subscriptions.push(purchaseUpdatedListener(resolve), purchaseErrorListener(reject));
        requestPurchase({ type: 'subs', request: buildPurchaseRequest(product, accountToken) }).then((result) => {
            const [purchase] = [result].flat();
            if (purchase?.store === 'apple') resolve(purchase);
        }, reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

function isPurchased(purchase) {
    return purchase.purchaseState === 'purchased';
}

/** @returns {Billing} */
export function createStoreBilling() {
    let isPurchasing = false;

    async function getEntitlement(productId) {
        await initConnection();
        const purchases = await getAvailablePurchases();
        return purchases.find((purchase) => purchase.productId === productId && isPurchased(purchase)) ?? null;
    }

    async function restore(productId) {
        await initConnection();
        await restorePurchases();
        return getEntitlement(productId);
    }

    async function resolvePurchaseError(error, productId) {
        const ownedPurchase = error.code === ErrorCode.AlreadyOwned ? await getEntitlement(productId) : null;
        if (ownedPurchase) {
            return { status: 'purchased', purchase: ownedPurchase };
        }
        if (error.code in STATUS_BY_ERROR_CODE) {
            return { status: STATUS_BY_ERROR_CODE[error.code] };
        }
        throw error;
    }

    return {
        getEntitlement,
        restore,

        async getOffer(productId) {
            await initConnection();
            const product = await fetchProduct(productId);
            return product.platform === 'ios' ? describeAppleOffer(product) : describeGoogleOffer(product);
        },

        async startTrial(productId, accountToken) {
            await initConnection();
            isPurchasing = true;
            try {
                const purchase = await waitForPurchase(await fetchProduct(productId), accountToken);
                return isPurchased(purchase) ? { status: 'purchased', purchase } : { status: 'pending' };
            } catch (error) {
                return await resolvePurchaseError(error, productId);
            } finally {
                isPurchasing = false;
            }
        },

        async finishPurchase(purchase) {
            // The server acknowledges Google Play purchases itself.
            if (purchase.store === 'apple') {
                await finishTransaction({ purchase, isConsumable: false });
            }
        },

        addPurchaseListener(listener) {
            const subscription = purchaseUpdatedListener((purchase) => {
                if (!isPurchasing && isPurchased(purchase)) {
                    listener(purchase);
                }
            });
            return () => subscription.remove();
        },
    };
}
