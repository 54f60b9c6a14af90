import { Stack } from 'expo-router';

import { useAccessState } from '../../hooks/useAccessState';
import { useSnapshot } from '../../hooks/useSnapshot';

/**
 * Guards each route group. A route that becomes unavailable leaves the history, and an empty history falls back to
 * (tabs), which redirects to the first screen of the access state. Routes outside these groups are always available.
 */
export default function RootStack() {
    const accessState = useAccessState();
    const hasSnapshot = useSnapshot() !== undefined;
    // A group stays available until the data that decides has loaded, so that a link into it survives a cold start.
    const isAvailableIn = (...states) => accessState === 'loading' || states.includes(accessState);
    const isSubscriptionUnknown = accessState === 'subscribed' && !hasSnapshot;

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
            <Stack.Protected guard={accessState === 'signedOut'}>
                <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={accessState === 'needsReview'}>
                <Stack.Screen name="account-review" />
            </Stack.Protected>
            <Stack.Protected guard={accessState === 'noHousehold'}>
                <Stack.Screen name="create-household" />
            </Stack.Protected>
            <Stack.Protected guard={isAvailableIn('unsubscribed') || isSubscriptionUnknown}>
                <Stack.Screen name="(unsubscribed)" />
            </Stack.Protected>
            <Stack.Protected guard={isAvailableIn('unsubscribed', 'subscribed')}>
                <Stack.Screen name="(household)" />
            </Stack.Protected>
            <Stack.Protected guard={isAvailableIn('subscribed')}>
                <Stack.Screen name="(subscribed)" />
            </Stack.Protected>
        </Stack>
    );
}
