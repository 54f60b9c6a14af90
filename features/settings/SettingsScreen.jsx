import TabScreen from '../../components/phone/TabScreen';

export default function SettingsScreen() {
    return <TabScreen title="Settings" />;
}
