import { router, useLocalSearchParams } from 'expo-router';

import EmptyState from '../../components/phone/EmptyState';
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
            <SnapshotBoundary>
                {() => (
                    <EmptyState
                        emoji="🔍"
                        title="That member is gone"
                        message="They were removed, with their routines and stars."
                        actionLabel="Back to Today"
                        onAction={() => router.dismissTo('/')}
                    />
                )}
            </SnapshotBoundary>
        </StackScreen>
    );
}
