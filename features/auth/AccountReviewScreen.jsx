import StackScreen from '../../components/phone/StackScreen';

export default function AccountReviewScreen() {
    return <StackScreen title="Review" />;
}
