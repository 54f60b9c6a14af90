import TabScreen from '../../components/phone/TabScreen';

export default function PhotosScreen() {
    return <TabScreen title="Photos" />;
}
