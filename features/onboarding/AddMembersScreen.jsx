import StackScreen from '../../components/phone/StackScreen';

export default function AddMembersScreen() {
    return <StackScreen title="Members" />;
}
