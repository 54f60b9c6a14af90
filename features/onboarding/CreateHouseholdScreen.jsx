import StackScreen from '../../components/phone/StackScreen';

export default function CreateHouseholdScreen() {
    return <StackScreen title="Your household" />;
}
