export default function SubscriptionBanner() {
    return null;
}
