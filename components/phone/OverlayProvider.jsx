import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { OverlayActionsContext, OverlayStateContext } from '../../hooks/useOverlay';
import { playErrorHaptic } from '../../services/haptics';
import { getErrorMessage } from '../../utils/errorMessages';
import ConfirmationPanel from './ConfirmationPanel';
import SheetModal from './SheetModal';
import Toast from './Toast';

const TOAST_DURATION_MS = 5000;

/** Holds the confirmation, the toast and the stack of open sheets. An open Sheet draws the first two. */
export default function OverlayProvider({ children }) {
    const [confirmation, setConfirmation] = useState(null);
    const [toast, setToast] = useState(null);
    const [sheetIds, setSheetIds] = useState([]);
    const hasOpenSheet = sheetIds.length > 0;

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
                Keyboard.dismiss();
                const answer = await new Promise((onAnswer) => setConfirmation({ ...options, onAnswer }));
                setConfirmation(null);
                return answer;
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
                {!hasOpenSheet && toast && <Toast {...toast} />}
                {!hasOpenSheet && confirmation && (
                    <SheetModal title={confirmation.title} onRequestClose={() => confirmation.onAnswer(null)}>
                        <ConfirmationPanel {...confirmation} />
                    </SheetModal>
                )}
            </OverlayStateContext>
        </OverlayActionsContext>
    );
}
