import StackScreen from '../../components/phone/StackScreen';

export default function SignInScreen() {
    return <StackScreen title="Sign in" />;
}
