import { Redirect } from 'expo-router';
import { useEffect } from 'react';

import { useAccessState } from '../../hooks/useAccessState';
import AccountLoadingScreen from './AccountLoadingScreen';
import { usePendingLink } from './usePendingLink';

function DeferredLink({ href }) {
    const [, setPendingHref] = usePendingLink();
    useEffect(() => setPendingHref(href), [href, setPendingHref]);
    return <Redirect href="/" />;
}

/** Renders `children` for a user with a household. Anyone else signs in first, and is then taken to `href`. */
export default function HouseholdLinkGuard({ href, children }) {
    const accessState = useAccessState();
    if (accessState === 'loading') return <AccountLoadingScreen />;
    return ['unsubscribed', 'subscribed'].includes(accessState) ? children : <DeferredLink href={href} />;
}
