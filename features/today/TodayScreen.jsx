import TabScreen from '../../components/phone/TabScreen';

export default function TodayScreen() {
    return <TabScreen title="Today" />;
}
