import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/phone/Banner';
import Button from '../../components/phone/Button';
import Skeleton from '../../components/phone/Skeleton';
import ThemedText from '../../components/phone/ThemedText';
import { SIZES, SPACING } from '../../constants/theme';
import { ApiError } from '../../services/api/ApiError';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { getErrorMessage } from '../../utils/errorMessages';
import LegalLinks from './LegalLinks';
import OfferCard from './OfferCard';
import PaymentProblemBanner from './PaymentProblemBanner';
import { useOffer, usePurchase, usePurchaseRecovery } from './usePurchase';
import { useSubscription } from './useSubscription';

const NOTICE_BY_OUTCOME = {
    pending: { tone: 'info', message: getErrorMessage({ code: 'purchase_pending' }) },
    missing: { tone: 'info', message: 'This phone’s store account has no Starnest subscription to restore.' },
    expired: { tone: 'warning', message: 'That subscription has ended. Subscribe again to carry on.' },
    unverified: {
        tone: 'warning',
        message: 'Your purchase is safe, but we couldn’t confirm it yet. Tap “Restore purchase” in a moment.',
    },
};

/** An error that is not the API's came from the phone's store. */
function getPurchaseErrorMessage(error) {
    return getErrorMessage(error instanceof ApiError ? error : { code: 'store_unavailable' });
}

export default function PurchasePanel() {
    const subscriptionQuery = useSubscription();
    const subscription = subscriptionQuery.data;
    const offerQuery = useOffer(subscription?.product_id);
    const offer = offerQuery.data;
    const purchase = usePurchase();
    usePurchaseRecovery(subscription?.product_id);

    const blockingQuery = subscription ? offerQuery : subscriptionQuery;
    const notice = purchase.error
        ? { tone: 'error', message: getPurchaseErrorMessage(purchase.error) }
        : NOTICE_BY_OUTCOME[purchase.data];

    function getActionProps(action) {
        const feedback = {
            onSuccess: (outcome) => outcome === 'verified' && playSuccessHaptic(),
            onError: () => playErrorHaptic(),
        };
        return {
            isLoading: purchase.isPending && purchase.variables === action,
            isDisabled: purchase.isPending && purchase.variables !== action,
            onPress: () => purchase.mutate(action, feedback),
        };
    }

    return (
        <View style={styles.panel}>
            {subscription?.state === 'expired' && subscription.will_renew && (
                <PaymentProblemBanner subscription={subscription} />
            )}
            {notice && <Banner {...notice} />}
            {offer && (
                <>
                    <OfferCard offer={offer} />
                    <Button label={offer.trialPeriod ? 'Start trial' : 'Subscribe'} {...getActionProps('buy')} />
                </>
            )}
            {!offer && blockingQuery.error && (
                <>
                    <Banner tone="error" message={getPurchaseErrorMessage(blockingQuery.error)} />
                    <Button label="Try again" isLoading={blockingQuery.isFetching} onPress={blockingQuery.refetch} />
                </>
            )}
            {!offer && !blockingQuery.error && <Skeleton count={2} height={SIZES.button + SPACING.md} />}
            <View>
                <View style={styles.alternatives}>
                    <Button label="Restore purchase" variant="text" isCompact {...getActionProps('restore')} />
                    <Button
                        label="Join with an invitation"
                        variant="text"
                        isCompact
                        onPress={() => router.push('/join')}
                    />
                </View>
                <ThemedText variant="caption" align="center">
                    Renews until you cancel in the store.
                </ThemedText>
                {subscription && <LegalLinks subscription={subscription} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACING.md },
    alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
