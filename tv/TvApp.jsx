import DataProvider from '../components/DataProvider';
import SnapshotProvider from '../components/SnapshotProvider';
import TvCanvas from './components/TvCanvas';
import RemoteInputProvider from './remote/RemoteInputProvider';

export default function TvApp({ services }) {
    return (
        <TvCanvas>
            <DataProvider services={services}>
                <RemoteInputProvider>
                    <SnapshotProvider />
                </RemoteInputProvider>
            </DataProvider>
        </TvCanvas>
    );
}
