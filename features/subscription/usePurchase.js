import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useServices } from '../../hooks/useServices';
import { hasAccess } from '../../utils/hasAccess';

// The server waits for the store, which can take 30 s for each of two requests.
const VERIFICATION_TIMEOUT_MS = MINUTE_MS;

/** @typedef {'verified' | 'expired' | 'unverified' | 'missing' | 'cancelled' | 'pending'} PurchaseOutcome */

/** Returns a function that has the server verify a store purchase, and resolves to a PurchaseOutcome. */
function useVerifyPurchase() {
    const api = useApi();
    const { billing } = useServices();

    return async function verifyPurchase(purchase) {
        if (!purchase) return 'missing';
        const body = { store: purchase.store, purchase_token: purchase.purchaseToken };
        try {
            const { data } = await api.POST('/subscription/purchases', { body, timeoutMs: VERIFICATION_TIMEOUT_MS });
            await billing.finishPurchase(purchase);
            return hasAccess(data.state) ? 'verified' : 'expired';
        } catch (error) {
            // The purchase stays unfinished, so the store keeps it for the next attempt.
            if (error.isTransient) return 'unverified';
            throw error;
        }
    };
}

export function useOffer(productId) {
    const { billing } = useServices();
    return useQuery({
        queryKey: ['offer', productId],
        queryFn: () => billing.getOffer(productId),
        enabled: productId !== undefined,
        gcTime: 0,
        meta: { isPersisted: false, isVersionIndependent: true },
    });
}

/** A mutation whose variable is 'buy' or 'restore', and whose result is a PurchaseOutcome. */
export function usePurchase() {
    const api = useApi();
    const { billing } = useServices();
    const verifyPurchase = useVerifyPurchase();

    return useHouseholdMutation({
        async mutationFn(action) {
            // A fresh answer shows that the server is reachable, and that no other parent has just subscribed.
            const { data: subscription } = await api.GET('/subscription');
            if (hasAccess(subscription.state)) return 'verified';
            if (action === 'restore') return verifyPurchase(await billing.restore(subscription.product_id));

            const { status, purchase } = await billing.startTrial(subscription.product_id, subscription.account_token);
            return status === 'purchased' ? verifyPurchase(purchase) : status;
        },
    });
}

/**
 * Submits purchases that completed outside the purchase flow: an approved pending payment, an interrupted
 * verification, or a payment that was fixed in the store. Failures stay silent; "Restore purchase" reports them.
 */
export function usePurchaseRecovery(productId) {
    const { billing } = useServices();
    const verifyPurchase = useVerifyPurchase();
    const { mutate: recoverPurchase } = useHouseholdMutation({
        mutationFn: async (purchase) => verifyPurchase(purchase ?? (await billing.getEntitlement(productId))),
    });

    useEffect(() => {
        if (productId === undefined) return undefined;
        const removePurchaseListener = billing.addPurchaseListener(recoverPurchase);
        const appStateSubscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') recoverPurchase();
        });
        recoverPurchase();
        return () => {
            removePurchaseListener();
            appStateSubscription.remove();
        };
    }, [billing, productId, recoverPurchase]);
}
