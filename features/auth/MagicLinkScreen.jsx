import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import StackScreen from '../../components/phone/StackScreen';
import LinkSignInStep from './LinkSignInStep';
import { closeMagicLinkScreen } from './magicLinkNavigation';
import NewPasswordStep from './NewPasswordStep';
import SignInCodeStep from './SignInCodeStep';

/** Opened with `token` by the emailed link, or with `email` and `purpose` after the link was requested. */
export default function MagicLinkScreen() {
    const { token: linkToken, email, purpose } = useLocalSearchParams();
    const [session, setSession] = useState(null);

    function handleSignedIn(newSession) {
        if (newSession.purpose === 'reset_password' || newSession.is_password_revoked) setSession(newSession);
        else closeMagicLinkScreen();
    }

    if (session) return <NewPasswordStep isReset={session.purpose === 'reset_password'} />;
    if (!linkToken && !email) return <Redirect href="/" />;
    return (
        <StackScreen>
            {linkToken ? (
                <LinkSignInStep key={linkToken} linkToken={linkToken} onSignedIn={handleSignedIn} />
            ) : (
                <SignInCodeStep email={email} purpose={purpose} onSignedIn={handleSignedIn} />
            )}
        </StackScreen>
    );
}
