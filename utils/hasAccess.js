export function hasAccess(subscriptionState) {
    return subscriptionState !== 'none' && subscriptionState !== 'expired';
}
