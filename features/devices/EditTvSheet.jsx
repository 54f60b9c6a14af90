import Button from '../../components/phone/Button';
import RenameSheet from '../../components/phone/RenameSheet';
import { useConfirm, useToast } from '../../hooks/useOverlay';
import { useRemoveTv, useRenameTv } from './useTvDevices';

export default function EditTvSheet({ device, onClose }) {
    const { id, name } = device;
    const renameTv = useRenameTv();
    const removeTv = useRemoveTv();
    const confirm = useConfirm();
    const { showToast, showErrorToast } = useToast();

    function handleRemoved() {
        onClose();
        showToast(`${name} removed`);
    }

    async function handleRemove() {
        const isConfirmed = await confirm({
            title: `Remove ${name}?`,
            message: 'It stops showing your family straight away. You can pair it again at any time.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        // Removing the last TV unmounts this sheet, and an unmounted mutation skips the callbacks of mutate().
        if (isConfirmed) await removeTv.mutateAsync(id).then(handleRemoved, showErrorToast);
    }

    return (
        <RenameSheet
            title="Edit TV"
            name={name}
            autoFocus={false}
            onRename={(newName) => renameTv.mutateAsync({ id, name: newName })}
            onClose={onClose}
        >
            <Button
                label="Remove TV"
                variant="destructive"
                icon="trash-2"
                isCompact
                isLoading={removeTv.isPending}
                onPress={handleRemove}
            />
        </RenameSheet>
    );
}
