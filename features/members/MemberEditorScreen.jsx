import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import EmptyState from '../../components/phone/EmptyState';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import StackScreen from '../../components/phone/StackScreen';
import { useSnapshot } from '../../hooks/useSnapshot';
import { navigateBack } from '../../services/navigation';
import MemberEditor from './MemberEditor';
import { getNewMemberValues } from './memberForm';

export default function MemberEditorScreen() {
    const { id, role } = useLocalSearchParams();
    const members = useSnapshot()?.members;
    // The editor keeps the member that it opened with, so that a later snapshot cannot discard the input.
    const [member, setMember] = useState();
    if (!member && members) {
        const loadedMember = id ? members.find((candidate) => candidate.id === id) : getNewMemberValues(members, role);
        if (loadedMember) setMember(loadedMember);
    }

    if (member) return <MemberEditor member={member} />;
    return (
        <StackScreen navigation="close">
            <SnapshotBoundary>
                {() => (
                    <EmptyState
                        emoji="🔍"
                        title="That member is gone"
                        message="Another parent may have deleted them."
                        actionLabel="Go back"
                        onAction={navigateBack}
                    />
                )}
            </SnapshotBoundary>
        </StackScreen>
    );
}
