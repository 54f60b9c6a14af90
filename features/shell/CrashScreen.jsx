import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import EmptyState from '../../components/phone/EmptyState';
import ScreenBackground from '../../components/phone/ScreenBackground';

/** Replaces the root layout after a rendering error, so it uses none of that layout's providers. */
export default function CrashScreen({ retry }) {
    useEffect(() => {
        SplashScreen.hide();
    }, []);

    return (
        <ScreenBackground>
            <EmptyState
                emoji="🛠️"
                title="Something went wrong"
                message="Starnest hit a problem. Everything you saved is safe."
                actionLabel="Restart Starnest"
                onAction={retry}
            />
        </ScreenBackground>
    );
}
