import Banner from '../../components/phone/Banner';
import { useAccessState } from '../../hooks/useAccessState';

export default function StoreBillingNotice() {
    if (useAccessState() !== 'subscribed') return null;
    return (
        <Banner
            tone="warning"
            message="The store keeps billing until the subscription is cancelled, under Subscriptions in the App Store or Google Play."
        />
    );
}
