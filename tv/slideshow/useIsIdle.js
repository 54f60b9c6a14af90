import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useRemoteCapture, useRemoteKeys } from '../remote/useRemote';

/** Whether no key was pressed for `timeoutMs`. The key that ends the idle state reaches no other listener. */
export function useIsIdle(timeoutMs) {
    const [isIdle, setIsIdle] = useState(false);
    const timerRef = useRef(null);

    const restartTimer = useCallback(() => {
        clearTimeout(timerRef.current);
        timerRef.current = setTimeout(() => setIsIdle(true), timeoutMs);
    }, [timeoutMs]);

    const handleActivity = useCallback(() => {
        setIsIdle(false);
        restartTimer();
    }, [restartTimer]);

    useEffect(() => {
        restartTimer();
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && handleActivity());
        return () => {
            subscription.remove();
            clearTimeout(timerRef.current);
        };
    }, [restartTimer, handleActivity]);

    useRemoteKeys(restartTimer);
    useRemoteCapture(isIdle, handleActivity);
    return isIdle;
}
