import { router } from 'expo-router';

import TvRow from './TvRow';

export default function TvRows({ devices, onPress = () => router.push('/tvs') }) {
    return devices.map((device) => <TvRow key={device.id} device={device} onPress={() => onPress(device)} />);
}
