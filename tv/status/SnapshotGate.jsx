import { useState } from 'react';

import { HOUR_MS } from '../../constants/time';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSnapshot, useSnapshotStatus } from '../../hooks/useSnapshot';
import { useTimeout } from '../components/useTimeout';
import TvLoadingScreen from './TvLoadingScreen';
import TvStatusScreen from './TvStatusScreen';

const SYNC_WAIT_MS = 2000;
const OFFLINE_ACCESS_MS = 72 * HOUR_MS;

/** Renders `children` only while the TV has a snapshot that the subscription allows it to show. */
export default function SnapshotGate({ children }) {
    const snapshot = useSnapshot();
    const { error, isVerified } = useSnapshotStatus();
    const isOffline = useIsOffline();
    const [hasSyncTimedOut, setHasSyncTimedOut] = useState(false);
    useTimeout(() => setHasSyncTimedOut(true), SYNC_WAIT_MS);

    const expiresAt = snapshot?.subscription.expires_at;
    const expiresAtMs = expiresAt ? Date.parse(expiresAt) : Infinity;
    const isPastExpiry = useHouseholdTime(({ nowMs }) => nowMs >= expiresAtMs);
    const isPastOfflineAccess = useHouseholdTime(({ nowMs }) => nowMs >= expiresAtMs + OFFLINE_ACCESS_MS);

    if (error?.code === 'subscription_inactive') {
        return (
            <TvStatusScreen
                emoji="⭐"
                title="Your stars are safe"
                detail="This household’s subscription isn’t active. A grown-up can renew it in Starnest on their phone, and this screen will come back by itself."
            />
        );
    }
    if (!snapshot && (error || isOffline)) {
        return (
            <TvStatusScreen
                emoji="📡"
                title="Can’t reach Starnest"
                detail="Check this TV’s internet connection. We’ll keep trying."
            />
        );
    }
    const canShowUnverified = hasSyncTimedOut && !isPastExpiry;
    if (!snapshot || !(isVerified || canShowUnverified)) return <TvLoadingScreen />;
    if (isPastOfflineAccess) {
        return (
            <TvStatusScreen
                emoji="📡"
                title="Time to reconnect"
                detail="Your stars are safe. This TV needs the internet to check your subscription."
            />
        );
    }
    return children;
}
