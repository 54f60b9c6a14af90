import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/phone/Button';
import ScreenTitle from '../../components/phone/ScreenTitle';
import SnapshotBoundary from '../../components/phone/SnapshotBoundary';
import StackScreen from '../../components/phone/StackScreen';
import { SPACING } from '../../constants/theme';
import { useSnapshot } from '../../hooks/useSnapshot';
import MemberList from '../members/MemberList';
import { useOpenNewMember } from '../members/useOpenNewMember';
import SampleColumns from './SampleColumns';

export default function AddMembersScreen() {
    const hasMembers = useSnapshot()?.members.length > 0;
    const openNewMember = useOpenNewMember();
    const openPaywall = () => router.push('/paywall');

    // Without its key, "Continue" would reuse the button of "Add a child" and take over a press in progress.
    const footer = hasMembers ? (
        <Button key="continue" label="Continue" onPress={openPaywall} />
    ) : (
        <>
            <Button label="Add a child" icon="plus" onPress={openNewMember} />
            <Button label="Skip for now" variant="text" onPress={openPaywall} />
        </>
    );

    const renderMembers = (members) => (
        <>
            <MemberList members={members} />
            <View style={styles.addButtons}>
                <Button
                    label="Add a child"
                    icon="plus"
                    variant="secondary"
                    isCompact
                    onPress={openNewMember}
                    style={styles.addButton}
                />
                <Button
                    label="Add a parent"
                    icon="plus"
                    variant="secondary"
                    isCompact
                    onPress={() => openNewMember('parent')}
                    style={styles.addButton}
                />
            </View>
        </>
    );

    return (
        <StackScreen navigation="none" footer={footer}>
            <ScreenTitle
                eyebrow="Step 2 of 2"
                title="Who lives here?"
                message="Everyone gets their own column on the TV. Children don’t need an account."
            />
            <SnapshotBoundary>
                {({ members }) => (hasMembers ? renderMembers(members) : <SampleColumns />)}
            </SnapshotBoundary>
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    addButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    addButton: { flexGrow: 1 },
});
