import StackScreen from '../../components/phone/StackScreen';

export default function PaywallScreen() {
    return <StackScreen title="Subscription" />;
}
