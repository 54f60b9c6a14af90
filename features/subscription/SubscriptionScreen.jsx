import { router } from 'expo-router';

import Button from '../../components/phone/Button';
import Card from '../../components/phone/Card';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import QueryBoundary from '../../components/phone/QueryBoundary';
import SectionLabel from '../../components/phone/SectionLabel';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import StackScreen from '../../components/phone/StackScreen';
import ThemedText from '../../components/phone/ThemedText';
import { hasAccess } from '../../utils/hasAccess';
import LegalLinks from './LegalLinks';
import PaymentProblemBanner from './PaymentProblemBanner';
import PlanBenefits from './PlanBenefits';
import SubscriptionStatus from './SubscriptionStatus';
import { STORE_NAMES } from './subscriptionText';
import { useOpenLink } from './useOpenLink';
import { usePurchaseRecovery } from './usePurchase';
import { useSubscription } from './useSubscription';

function BillingSection({ subscription }) {
    const openLink = useOpenLink();
    const storeName = STORE_NAMES[subscription.store];
    const payer = subscription.is_payer ? 'You' : (subscription.payer_email ?? 'A parent who has left');
    return (
        <>
            <SectionLabel title="Billing" />
            <ListGroup>
                <ListRow icon="user" title="Paid by" subtitle={payer} />
                <ListRow icon="credit-card" title="Billed through" subtitle={storeName} />
                {subscription.is_payer && (
                    <ListRow
                        icon="external-link"
                        title="Manage subscription"
                        subtitle="Change how you pay, or cancel"
                        role="link"
                        onPress={() => openLink(subscription.manage_url)}
                    />
                )}
            </ListGroup>
            {!subscription.is_payer && hasAccess(subscription.state) && (
                <ThemedText variant="caption">
                    One subscription covers every parent, so there’s nothing for you to buy. Only the person who pays
                    can change or cancel it.
                </ThemedText>
            )}
        </>
    );
}

function SubscriptionDetails({ subscription, utcOffsets }) {
    const { state } = subscription;
    // A payer who returns from fixing their payment sees the result at once.
    usePurchaseRecovery(state === 'grace' && subscription.is_payer ? subscription.product_id : undefined);
    return (
        <>
            <SubscriptionStatus subscription={subscription} utcOffsets={utcOffsets} />
            {state === 'grace' && <PaymentProblemBanner subscription={subscription} />}
            {!hasAccess(state) && <Button label="See the plan" onPress={() => router.dismissTo('/paywall')} />}
            {subscription.store !== null && state !== 'none' && <BillingSection subscription={subscription} />}
            <SectionLabel title="What’s included" />
            <Card>
                <PlanBenefits />
            </Card>
            <LegalLinks subscription={subscription} />
        </>
    );
}

export default function SubscriptionScreen() {
    const query = useSubscription();
    return (
        <StackScreen title="Subscription" onRefresh={query.refetch}>
            <QueryBoundary query={query}>
                {(subscription) => (
                    <SnapshotBoundary>
                        {(snapshot) => (
                            <SubscriptionDetails subscription={subscription} utcOffsets={snapshot.utc_offsets} />
                        )}
                    </SnapshotBoundary>
                )}
            </QueryBoundary>
        </StackScreen>
    );
}
