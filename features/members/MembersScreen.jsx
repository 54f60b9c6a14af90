import StackScreen from '../../components/phone/StackScreen';

export default function MembersScreen() {
    return <StackScreen title="Members" />;
}
