import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import EmptyState from '../../components/phone/EmptyState';
import ScreenBackground from '../../components/phone/ScreenBackground';
import { useSession } from '../../hooks/useSession';

/** Replaces the root layout after a rendering error, so it uses none of that layout's providers. */
export default function CrashScreen({ retry }) {
    const { resetCaches } = useSession();
    useEffect(() => {
        SplashScreen.hide();
    }, []);

    // A cached answer may have caused the error, and would cause it again before the next request.
    async function handleRestart() {
        await resetCaches();
        await retry();
    }

    return (
        <ScreenBackground>
            <EmptyState
                emoji="🛠️"
                title="Something went wrong"
                message="Starnest hit a problem. Everything you saved is safe."
                actionLabel="Restart Starnest"
                onAction={handleRestart}
            />
        </ScreenBackground>
    );
}
