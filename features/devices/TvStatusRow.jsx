import ListGroup from '../../components/phone/ListGroup';
import TvRows from './TvRows';
import { useTvDevices } from './useTvDevices';

export default function TvStatusRow() {
    const { data: devices = [] } = useTvDevices();
    if (devices.length === 0) return null;
    return (
        <ListGroup>
            <TvRows devices={devices} />
        </ListGroup>
    );
}
