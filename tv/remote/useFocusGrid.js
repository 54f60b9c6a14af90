import { useState } from 'react';

import { moveFocus, resolveFocus } from './focusGrid';
import { useRemoteKeys } from './useRemote';

const DIRECTION_KEYS = ['up', 'down', 'left', 'right'];

/**
 * Moves the focus through `columns` with the arrow keys, and returns `[focus, setFocus]`. Until the first key or
 * `setFocus`, a null `initialFocus` follows the first open task.
 */
export function useFocusGrid({ columns, initialFocus = null, isEnabled = true }) {
    const [requestedFocus, setFocus] = useState(initialFocus);

    useRemoteKeys((key) => {
        if (isEnabled && DIRECTION_KEYS.includes(key)) {
            setFocus((previous) => moveFocus(columns, resolveFocus(columns, previous), key));
        }
    });

    const focus = resolveFocus(columns, requestedFocus);
    // Without this, the focus would jump back if the removed item returned, as a task does in the next day's block.
    const isReplaced = focus.columnId !== requestedFocus?.columnId || focus.itemId !== requestedFocus?.itemId;
    if (requestedFocus && isReplaced) setFocus(focus);
    return [focus, setFocus];
}
