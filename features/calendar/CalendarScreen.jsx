import TabScreen from '../../components/phone/TabScreen';

export default function CalendarScreen() {
    return <TabScreen title="Calendar" />;
}
