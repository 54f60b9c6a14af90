import { useContext, useId, useLayoutEffect } from 'react';

import { OverlayActionsContext, OverlayStateContext } from '../../hooks/useOverlay';
import { DISCARD_CONFIRMATION } from '../../hooks/useUnsavedChangesGuard';
import ConfirmationPanel from './ConfirmationPanel';
import SheetModal from './SheetModal';
import SheetPanel from './SheetPanel';
import Toast from './Toast';

/**
 * A bottom sheet that is open while it is mounted. With `isDirty`, closing asks first. `footer` stays above the
 * keyboard, `isTall` fills the screen, and `isScrollable={false}` leaves scrolling to a list among the children.
 *
 * The topmost sheet draws the toast and the confirmation inside its own modal, which covers every other view. A second
 * modal would not do: iOS leaves the outer one on screen when both are dismissed at once, and drops a modal that opens
 * while another closes. So a sheet stays mounted until its confirmation is answered.
 */
export default function Sheet({ title, onClose, isDirty, ...panelProps }) {
    const sheetId = useId();
    const { confirm, registerSheet } = useContext(OverlayActionsContext);
    const overlay = useContext(OverlayStateContext);
    const { confirmation, toast } = overlay.topSheetId === sheetId ? overlay : {};
    useLayoutEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

    async function handleClose() {
        if (confirmation) confirmation.onAnswer(null);
        else if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
    }

    return (
        <SheetModal title={title} onRequestClose={handleClose}>
            <SheetPanel title={title} onClose={handleClose} isCovered={Boolean(confirmation)} {...panelProps} />
            {confirmation && <ConfirmationPanel {...confirmation} />}
            {toast && <Toast {...toast} isOverSheet />}
        </SheetModal>
    );
}
