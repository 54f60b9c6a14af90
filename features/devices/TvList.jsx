import { useState } from 'react';

import ListGroup from '../../components/phone/ListGroup';
import EditTvSheet from './EditTvSheet';
import TvRows from './TvRows';

/** The household's TVs. Each opens a sheet that renames or removes it. */
export default function TvList({ devices }) {
    const [editedDevice, setEditedDevice] = useState(null);
    return (
        <>
            <ListGroup>
                <TvRows devices={devices} onPress={setEditedDevice} />
            </ListGroup>
            {editedDevice && <EditTvSheet device={editedDevice} onClose={() => setEditedDevice(null)} />}
        </>
    );
}
