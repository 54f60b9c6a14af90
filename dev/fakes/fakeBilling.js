import { generateId } from '../../utils/generateId';

const TRIAL_PERIOD = { unit: 'day', value: 14 };
const BILLING_PERIOD = { unit: 'month', value: 1 };

/**
 * A store that sells at once and gives one trial. The dev server's verifier reads the first state from the token and
 * keeps it from then on, so POST /dev/subscription moves a purchase among none, trial, active, grace and expired.
 *
 * @returns {import('../../services/storeBilling').Billing & { deliverPurchase: () => void }}
 */
export function createFakeBilling() {
    const listeners = new Set();
    let heldPurchase = null;

    function createPurchase() {
        const state = heldPurchase ? 'active' : 'trial';
        heldPurchase = { store: 'apple', purchaseToken: `fake.${state}.${generateId()}` };
        return heldPurchase;
    }

    return {
        getOffer: async () => ({
            displayPrice: '$4.99',
            billingPeriod: BILLING_PERIOD,
            trialPeriod: heldPurchase ? null : TRIAL_PERIOD,
        }),
        getEntitlement: async () => heldPurchase,
        startTrial: async () => ({ status: 'purchased', purchase: createPurchase() }),
        restore: async () => heldPurchase,
        finishPurchase: async () => {},

        addPurchaseListener(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        /** Completes a purchase outside the app, as an approved pending payment does. */
        deliverPurchase() {
            const purchase = createPurchase();
            listeners.forEach((listener) => listener(purchase));
        },
    };
}
