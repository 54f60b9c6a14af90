import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import DeletedItemState from '../../components/phone/DeletedItemState';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import StackScreen from '../../components/phone/StackScreen';
import { useSnapshot } from '../../hooks/useSnapshot';
import { navigateBack } from '../../services/navigation';
import MemberEditor from './MemberEditor';
import { getNewMemberValues } from './memberForm';

const dismissToToday = () => router.dismissTo('/');

/** Route parameters: `id`, or `role` for a new member. With `origin` 'detail', a deletion also closes Member Detail. */
export default function MemberEditorScreen() {
    const { id, role, origin } = useLocalSearchParams();
    const members = useSnapshot()?.members;
    // The editor keeps the member that it opened with, so that a later snapshot cannot discard the input.
    const [member, setMember] = useState();
    if (!member && members) {
        const loadedMember = id ? members.find((candidate) => candidate.id === id) : getNewMemberValues(members, role);
        if (loadedMember) setMember(loadedMember);
    }

    if (member) return <MemberEditor member={member} onDeleted={origin === 'detail' ? dismissToToday : navigateBack} />;
    return (
        <StackScreen navigation="close">
            <SnapshotBoundary>{() => <DeletedItemState noun="member" />}</SnapshotBoundary>
        </StackScreen>
    );
}
