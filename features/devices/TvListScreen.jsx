import { router } from 'expo-router';
import { useState } from 'react';

import EmptyState from '../../components/phone/EmptyState';
import IconButton from '../../components/phone/IconButton';
import ListGroup from '../../components/phone/ListGroup';
import OptionSheet from '../../components/phone/OptionSheet';
import QueryBoundary from '../../components/phone/QueryBoundary';
import RenameSheet from '../../components/phone/RenameSheet';
import Skeleton from '../../components/phone/Skeleton';
import StackScreen from '../../components/phone/StackScreen';
import ThemedText from '../../components/phone/ThemedText';
import { useConfirm, useToast } from '../../hooks/useOverlay';
import TvRows from './TvRows';
import { useRemoveTv, useRenameTv, useTvDevices } from './useTvDevices';

const MENU_OPTIONS = [
    { value: 'rename', label: 'Rename', icon: 'edit-2' },
    { value: 'remove', label: 'Remove', icon: 'trash-2', isDestructive: true },
];

const openPairing = () => router.push('/pair-tv');

export default function TvListScreen() {
    const devicesQuery = useTvDevices();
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
        if (isConfirmed)
            removeTv.mutate(id, { onSuccess: () => showToast(`${name} removed`), onError: showErrorToast });
    }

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
                            <ListGroup>
                                <TvRows devices={devices} onPress={setMenuDevice} />
                            </ListGroup>
                            <ThemedText variant="caption" align="center">
                                Tap a TV to rename or remove it.
                            </ThemedText>
                        </>
                    )
                }
            </QueryBoundary>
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
        </StackScreen>
    );
}
