import { router } from 'expo-router';

import { useSnapshot } from '../../hooks/useSnapshot';
import SubscriptionStatus from './SubscriptionStatus';
import { useSubscription } from './useSubscription';

export default function SubscriptionCard() {
    const snapshot = useSnapshot();
    const { data: details } = useSubscription();
    if (!snapshot) return null;

    // The details are fetched after the snapshot, so they can still describe the previous state.
    const subscription = details?.state === snapshot.subscription.state ? details : snapshot.subscription;
    return (
        <SubscriptionStatus
            subscription={subscription}
            utcOffsets={snapshot.utc_offsets}
            onPress={() => router.push('/subscription')}
        />
    );
}
