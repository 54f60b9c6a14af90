import Banner from '../../components/phone/Banner';
import { useAccessState } from '../../hooks/useAccessState';
import { STORE_NAMES } from '../subscription/subscriptionText';
import { useOpenLink } from '../subscription/useOpenLink';
import { useSubscription } from '../subscription/useSubscription';

/** Warns a departing parent that the store goes on charging them, or charging for a deleted household. */
export default function StoreBillingNotice({ isHouseholdDeleted }) {
    const { data: subscription } = useSubscription();
    const hasAccess = useAccessState() === 'subscribed';
    const openLink = useOpenLink();

    // While the store is unknown, any subscription that gives access may renew.
    const mayRenew = subscription?.store ? subscription.will_renew : hasAccess;
    const isPayer = Boolean(subscription?.is_payer);
    if (!mayRenew || !(isHouseholdDeleted || isPayer)) return null;

    const canceller = isPayer ? 'you cancel' : `${subscription?.payer_email ?? 'whoever pays'} cancels`;
    const storeName = STORE_NAMES[subscription?.store] ?? 'App Store or Google Play';
    return (
        <Banner
            tone="warning"
            message={`The store keeps billing until ${canceller}, under Subscriptions in the ${storeName} app.`}
            actionLabel={isPayer ? 'Manage' : undefined}
            onAction={() => openLink(subscription.manage_url)}
        />
    );
}
