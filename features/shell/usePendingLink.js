import { router, useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect } from 'react';

import { useAccessState } from '../../hooks/useAccessState';
import { useSnapshot } from '../../hooks/useSnapshot';

export const PendingLinkContext = createContext(null);

/** Returns `[href, setHref]` of a deep link that arrived before the user had a household. */
export function usePendingLink() {
    return useContext(PendingLinkContext);
}

/** Opens the pending link when the calling screen is focused and the first run is over. */
export function usePendingLinkNavigation() {
    const [href, setHref] = usePendingLink();
    const accessState = useAccessState();
    const hasSnapshot = useSnapshot() !== undefined;
    const isReady = useIsFocused() && accessState === 'subscribed' && hasSnapshot;

    useEffect(() => {
        if (!href || !isReady) return;
        setHref(null);
        router.push(href);
    }, [href, isReady, setHref]);
}
