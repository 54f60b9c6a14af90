import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import EmptyState from '../../components/phone/EmptyState';
import ErrorState from '../../components/phone/ErrorState';
import { COLORS } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { useMagicLinkSignIn } from './useAuthMutations';

export default function LinkSignInStep({ linkToken, onSignedIn }) {
    const { token } = useSession();
    // Anyone can send a link to their own account, so a link never replaces a session without asking.
    const [needsConfirmation] = useState(Boolean(token));
    const signIn = useMagicLinkSignIn();
    const handleSignIn = () => signIn.mutate({ link_token: linkToken }, { onSuccess: onSignedIn });

    const handleOpen = useEffectEvent(handleSignIn);
    useEffect(() => {
        if (!needsConfirmation) handleOpen();
    }, [needsConfirmation]);

    if (signIn.error?.isTransient) {
        return <ErrorState title="Couldn’t sign you in" error={signIn.error} onRetry={handleSignIn} />;
    }
    if (signIn.error) {
        return (
            <EmptyState
                emoji="⏳"
                title="This link has expired"
                message="Each link works once, for 15 minutes. You can ask for a new one."
                actionLabel={token ? 'Back to Starnest' : 'Back to sign in'}
                onAction={() => router.dismissTo('/')}
            />
        );
    }
    if (needsConfirmation && signIn.isIdle) {
        return (
            <EmptyState
                emoji="🔑"
                title="You’re already signed in"
                message="This link switches the phone to the account it was sent to. Only use it if you asked for it."
                actionLabel="Use this link"
                onAction={handleSignIn}
            />
        );
    }
    return (
        <EmptyState emoji="✨" title="Signing you in">
            <ActivityIndicator color={COLORS.accentText} />
        </EmptyState>
    );
}
