import { useLocalSearchParams } from 'expo-router';

import DeletedItemState from '../../components/phone/DeletedItemState';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import StackScreen from '../../components/phone/StackScreen';
import { useSnapshot } from '../../hooks/useSnapshot';

/** Renders the screen `as` with the `member` of the route's `id` and the `snapshot`, or the reason why it cannot. */
export default function MemberBoundary({ as: Screen }) {
    const { id } = useLocalSearchParams();
    const snapshot = useSnapshot();
    const member = snapshot?.members.find((candidate) => candidate.id === id);
    if (member) return <Screen member={member} snapshot={snapshot} />;

    return (
        <StackScreen>
            <SnapshotBoundary>{() => <DeletedItemState noun="member" />}</SnapshotBoundary>
        </StackScreen>
    );
}
