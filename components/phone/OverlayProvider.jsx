import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { OverlayActionsContext, OverlayStateContext } from '../../hooks/useOverlay';
import { playErrorHaptic } from '../../services/haptics';
import { getErrorMessage } from '../../utils/errorMessages';
import OverlayOutlet from './OverlayOutlet';

const TOAST_DURATION_MS = 5000;

/** Holds the current confirmation, the current toast and the stack of open sheets. */
export default function OverlayProvider({ children }) {
    const [confirmation, setConfirmation] = useState(null);
    const [toast, setToast] = useState(null);
    const [sheetIds, setSheetIds] = useState([]);

    const actions = useMemo(() => {
        function showToast(message, options) {
            AccessibilityInfo.announceForAccessibility(message);
            setToast({ tone: 'success', message, ...options });
        }

        return {
            showToast,
            showErrorToast(error) {
                playErrorHaptic();
                showToast(getErrorMessage(error), { tone: 'error' });
            },
            hideToast: () => setToast(null),
            async confirm(options) {
                const isConfirmed = await new Promise((onAnswer) => setConfirmation({ ...options, onAnswer }));
                setConfirmation(null);
                return isConfirmed;
            },
            registerSheet(sheetId) {
                setSheetIds((ids) => [...ids, sheetId]);
                return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
            },
        };
    }, []);

    useEffect(() => {
        if (!toast) return undefined;
        const timeoutId = setTimeout(actions.hideToast, TOAST_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [toast, actions]);

    return (
        <OverlayActionsContext value={actions}>
            <OverlayStateContext value={{ confirmation, toast, topSheetId: sheetIds.at(-1) }}>
                {children}
                <OverlayOutlet />
            </OverlayStateContext>
        </OverlayActionsContext>
    );
}
