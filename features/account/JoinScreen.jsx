import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import StackScreen from '../../components/phone/StackScreen';
import InvitationCodeStep from './InvitationCodeStep';
import InvitationAcceptStep from './InvitationAcceptStep';

function JoinSteps({ linkCode }) {
    const [invitation, setInvitation] = useState(null);
    if (invitation) return <InvitationAcceptStep invitation={invitation} />;
    return <InvitationCodeStep linkCode={linkCode} onFound={setInvitation} />;
}

/** Opened with `code` by an invitation's link, or without it to type one. It works signed in and signed out. */
export default function JoinScreen() {
    const { code } = useLocalSearchParams();
    return (
        <StackScreen>
            <JoinSteps key={code} linkCode={code} />
        </StackScreen>
    );
}
