import { useState } from 'react';

import ListGroup from '../../components/phone/ListGroup';
import OptionSheet from '../../components/phone/OptionSheet';
import RenameSheet from '../../components/phone/RenameSheet';
import { useConfirm, useToast } from '../../hooks/useOverlay';
import TvRows from './TvRows';
import { useRemoveTv, useRenameTv } from './useTvDevices';

const MENU_OPTIONS = [
    { value: 'rename', label: 'Rename', icon: 'edit-2' },
    { value: 'remove', label: 'Remove', icon: 'trash-2', isDestructive: true },
];

/** The household's TVs. Each opens a menu that renames or removes it. */
export default function TvList({ devices }) {
    const renameTv = useRenameTv();
    const removeTv = useRemoveTv();
    const confirm = useConfirm();
    const { showToast, showErrorToast } = useToast();
    const [menuDevice, setMenuDevice] = useState(null);
    const [renamedDevice, setRenamedDevice] = useState(null);

    async function handleRemove({ id, name }) {
        const isConfirmed = await confirm({
            title: `Remove ${name}?`,
            message: 'It stops showing your family straight away. You can pair it again at any time.',
            confirmLabel: 'Remove TV',
            isDestructive: true,
        });
        if (isConfirmed) await removeTv.mutateAsync(id).then(() => showToast(`${name} removed`), showErrorToast);
    }

    return (
        <>
            <ListGroup>
                <TvRows devices={devices} onPress={setMenuDevice} />
            </ListGroup>
            {menuDevice && (
                <OptionSheet
                    title={menuDevice.name}
                    options={MENU_OPTIONS}
                    onSelect={(action) =>
                        action === 'rename' ? setRenamedDevice(menuDevice) : handleRemove(menuDevice)
                    }
                    onClose={() => setMenuDevice(null)}
                />
            )}
            {renamedDevice && (
                <RenameSheet
                    title="Rename TV"
                    name={renamedDevice.name}
                    onRename={(name) => renameTv.mutateAsync({ id: renamedDevice.id, name })}
                    onClose={() => setRenamedDevice(null)}
                />
            )}
        </>
    );
}
