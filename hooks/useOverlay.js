import { createContext, useContext } from 'react';

export const OverlayActionsContext = createContext(null);
export const OverlayStateContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel?, isDestructive? })`, which resolves to true for
 * `confirmLabel`, false for `cancelLabel`, and null if it is closed without an answer.
 */
export function useConfirm() {
    return useContext(OverlayActionsContext).confirm;
}

/** Returns `showToast(message, { tone?, actionLabel?, onAction? })` and `showErrorToast(error)`. */
export function useToast() {
    const { showToast, showErrorToast } = useContext(OverlayActionsContext);
    return { showToast, showErrorToast };
}
