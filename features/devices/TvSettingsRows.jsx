import { router } from 'expo-router';

import ListRow from '../../components/phone/ListRow';
import TvRows from './TvRows';
import { useTvDevices } from './useTvDevices';

export default function TvSettingsRows() {
    const { data: devices } = useTvDevices();
    return (
        <>
            {devices ? (
                <TvRows devices={devices} />
            ) : (
                <ListRow icon="tv" title="Your TVs" onPress={() => router.push('/tvs')} />
            )}
            <ListRow icon="maximize" title="Pair a TV" onPress={() => router.push('/pair-tv')} />
        </>
    );
}
