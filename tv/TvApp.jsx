import { useKeepAwake } from 'expo-keep-awake';

import DataProvider from '../components/DataProvider';
import SnapshotProvider from '../components/SnapshotProvider';
import { useBrandFonts } from '../hooks/useBrandFonts';
import { useSession } from '../hooks/useSession';
import CompletionQueueProvider from './completion-queue/CompletionQueueProvider';
import { useRestoredQueue } from './completion-queue/useCompletionQueue';
import TvCanvas from './components/TvCanvas';
import StableSnapshotProvider from './dashboard/StableSnapshotProvider';
import HouseholdScreens from './HouseholdScreens';
import TvPairingScreen from './pairing/TvPairingScreen';
import RemoteInputProvider from './remote/RemoteInputProvider';
import IdleSlideshow from './slideshow/IdleSlideshow';
import SnapshotGate from './status/SnapshotGate';
import TvCrashBoundary from './status/TvCrashBoundary';

function PairedApp({ queue, areFontsLoaded }) {
    // The first /sync request runs while the fonts and the queue load.
    return (
        <SnapshotProvider>
            {queue && areFontsLoaded && (
                <CompletionQueueProvider queue={queue}>
                    <SnapshotGate>
                        <IdleSlideshow>
                            <StableSnapshotProvider>
                                <HouseholdScreens />
                            </StableSnapshotProvider>
                        </IdleSlideshow>
                    </SnapshotGate>
                </CompletionQueueProvider>
            )}
        </SnapshotProvider>
    );
}

function TvRoot({ areFontsLoaded }) {
    const { token, resetCaches } = useSession();
    const queue = useRestoredQueue();

    // A crash that repeats may come from a cached answer. The completion queue is stored apart and survives the reset.
    return (
        <TvCrashBoundary onRepeatedCrash={resetCaches}>
            <RemoteInputProvider>
                {token ? (
                    <PairedApp queue={queue} areFontsLoaded={areFontsLoaded} />
                ) : (
                    areFontsLoaded && <TvPairingScreen />
                )}
            </RemoteInputProvider>
        </TvCrashBoundary>
    );
}

/** `services` holds `apiUrl`, `secureStorage`, `cacheStorage`, `queueStorage` and `remoteControl`. */
export default function TvApp({ services }) {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const areFontsLoaded = useBrandFonts();

    return (
        <TvCanvas>
            <DataProvider services={services}>
                <TvRoot areFontsLoaded={areFontsLoaded} />
            </DataProvider>
        </TvCanvas>
    );
}
