import { router } from 'expo-router';

import EmptyState from '../../components/phone/EmptyState';
import IconButton from '../../components/phone/IconButton';
import QueryBoundary from '../../components/phone/QueryBoundary';
import Skeleton from '../../components/phone/Skeleton';
import StackScreen from '../../components/phone/StackScreen';
import ThemedText from '../../components/phone/ThemedText';
import TvList from './TvList';
import { useTvDevices } from './useTvDevices';

const openPairing = () => router.push('/pair-tv');

export default function TvListScreen() {
    const devicesQuery = useTvDevices();

    const pairButton = <IconButton icon="plus" label="Pair a TV" variant="primary" onPress={openPairing} />;
    return (
        <StackScreen title="Your TVs" action={pairButton} onRefresh={devicesQuery.refetch}>
            <QueryBoundary query={devicesQuery} skeleton={<Skeleton count={2} height={54} />}>
                {(devices) =>
                    devices.length === 0 ? (
                        <EmptyState
                            emoji="📺"
                            title="No TVs yet"
                            message="Open Starnest on your TV, then enter the code that it shows."
                            actionLabel="Enter a code"
                            onAction={openPairing}
                        />
                    ) : (
                        <>
                            <TvList devices={devices} />
                            <ThemedText variant="caption" align="center">
                                Tap a TV to rename or remove it.
                            </ThemedText>
                        </>
                    )
                }
            </QueryBoundary>
        </StackScreen>
    );
}
