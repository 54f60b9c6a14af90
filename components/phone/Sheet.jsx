import { useContext, useId, useLayoutEffect } from 'react';

import { OverlayActionsContext, useConfirm } from '../../hooks/useOverlay';
import { DISCARD_CONFIRMATION } from '../../hooks/useUnsavedChangesGuard';
import OverlayOutlet from './OverlayOutlet';
import SheetFrame from './SheetFrame';

/**
 * A bottom sheet that is open while it is mounted. With `isDirty`, closing asks first. `footer` stays above the
 * keyboard, `isTall` fills the screen, and `isScrollable={false}` leaves scrolling to a list among the children.
 */
export default function Sheet({ onClose, isDirty, ...frameProps }) {
    const sheetId = useId();
    const confirm = useConfirm();
    const { registerSheet } = useContext(OverlayActionsContext);
    useLayoutEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

    async function handleClose() {
        if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
    }

    return <SheetFrame onClose={handleClose} overlay={<OverlayOutlet sheetId={sheetId} />} {...frameProps} />;
}
