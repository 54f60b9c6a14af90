import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { navigateBack } from '../services/navigation';
import { useConfirm } from './useOverlay';

export const DISCARD_CONFIRMATION = {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
};

/**
 * Asks before the screen is removed while `isDirty`, by any button, gesture or Android Back.
 * Returns `leaveScreen(navigate = navigateBack)`, which leaves without asking, for use after a save or a deletion.
 */
export function useUnsavedChangesGuard(isDirty) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isLeaveAllowedRef = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        const canLeave = isLeaveAllowedRef.current || (await confirm(DISCARD_CONFIRMATION));
        // dispatch() defaults `source` to this route, and the root navigator ignores an action from a nested route.
        if (canLeave) navigation.dispatch({ source: undefined, ...data.action });
    });

    return function leaveScreen(navigate = navigateBack) {
        isLeaveAllowedRef.current = true;
        navigate();
    };
}
