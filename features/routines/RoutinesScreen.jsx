import TabScreen from '../../components/phone/TabScreen';

export default function RoutinesScreen() {
    return <TabScreen title="Routines" />;
}
