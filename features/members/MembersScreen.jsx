import EmptyState from '../../components/phone/EmptyState';
import IconButton from '../../components/phone/IconButton';
import Skeleton from '../../components/phone/Skeleton';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import StackScreen from '../../components/phone/StackScreen';
import ThemedText from '../../components/phone/ThemedText';
import { useSnapshotStatus } from '../../hooks/useSnapshot';
import MemberList from './MemberList';
import { useOpenNewMember } from './useOpenNewMember';

export default function MembersScreen() {
    const { requestSync } = useSnapshotStatus();
    const openNewMember = useOpenNewMember();
    const addButton = <IconButton icon="plus" label="Add member" variant="primary" onPress={() => openNewMember()} />;

    return (
        <StackScreen title="Members" action={addButton} onRefresh={requestSync}>
            <SnapshotBoundary skeleton={<Skeleton height={68} />}>
                {({ members }) =>
                    members.length === 0 ? (
                        <EmptyState
                            emoji="👋"
                            title="Nobody here yet"
                            message="Everyone you add gets their own column on the TV."
                            actionLabel="Add a child"
                            onAction={openNewMember}
                        />
                    ) : (
                        <>
                            <MemberList members={members} />
                            {members.length > 1 && (
                                <ThemedText variant="caption" align="center">
                                    Tap to edit. Drag to reorder the columns on the TV.
                                </ThemedText>
                            )}
                        </>
                    )
                }
            </SnapshotBoundary>
        </StackScreen>
    );
}
