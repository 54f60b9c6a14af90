import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { useAccessState } from '../../hooks/useAccessState';
import { useSnapshot } from '../../hooks/useSnapshot';
import AccountLoadingScreen from './AccountLoadingScreen';
import FloatingTabBar from './FloatingTabBar';
import { usePendingLinkNavigation } from './usePendingLink';

const TABS = [
    { name: 'index', title: 'Today', icon: 'sun' },
    { name: 'routines', title: 'Routines', icon: 'check-square' },
    { name: 'calendar', title: 'Calendar', icon: 'calendar' },
    { name: 'photos', title: 'Photos', icon: 'image' },
    { name: 'settings', title: 'Settings', icon: 'settings' },
];

const REDIRECT_BY_ACCESS_STATE = {
    signedOut: '/sign-in',
    needsReview: '/account-review',
    noHousehold: '/create-household',
};

function SubscriptionGuard({ routeName, children }) {
    const accessState = useAccessState();
    const snapshot = useSnapshot();
    if (accessState !== 'unsubscribed' || routeName === 'settings') return children;

    const isFirstRun = snapshot.subscription.state === 'none' && snapshot.members.length === 0;
    return <Redirect href={isFirstRun ? '/add-members' : '/paywall'} />;
}

/** The layout of '/', which is available in every access state and leads to that state's first screen. */
export default function TabsLayout() {
    const accessState = useAccessState();
    usePendingLinkNavigation();

    if (accessState === 'loading') return <AccountLoadingScreen />;
    if (accessState in REDIRECT_BY_ACCESS_STATE) return <Redirect href={REDIRECT_BY_ACCESS_STATE[accessState]} />;
    return (
        <Tabs
            // Without a subscription, Android Back returns to the Paywall underneath instead of the guarded first tab.
            backBehavior={accessState === 'subscribed' ? 'firstRoute' : 'none'}
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => (
                <SubscriptionGuard routeName={route.name}>{children}</SubscriptionGuard>
            )}
            tabBar={(tabBarProps) => accessState === 'subscribed' && <FloatingTabBar tabs={TABS} {...tabBarProps} />}
        >
            {TABS.map(({ name, title }) => (
                <Tabs.Screen key={name} name={name} options={{ title }} />
            ))}
        </Tabs>
    );
}
