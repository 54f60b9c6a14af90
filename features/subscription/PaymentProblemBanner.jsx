import Banner from '../../components/phone/Banner';
import { useOpenLink } from './useOpenLink';

/** Shown while the store retries a failed payment. Only the payer can fix it. */
export default function PaymentProblemBanner({ subscription }) {
    const openLink = useOpenLink();
    if (subscription.is_payer) {
        return (
            <Banner
                tone="warning"
                message="Your last payment didn’t go through. The store will keep trying."
                actionLabel="Fix it"
                onAction={() => openLink(subscription.manage_url)}
            />
        );
    }
    const payer = subscription.payer_email ?? 'whoever subscribed';
    return (
        <Banner tone="warning" message={`The last payment didn’t go through. Ask ${payer} to fix it in the store.`} />
    );
}
