import { createContext, useContext, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';

export const RemoteInputContext = createContext(null);

/** Calls `onKey` with 'up', 'down', 'left', 'right', 'select', 'back' or 'other' for each key that is not captured. */
export function useRemoteKeys(onKey) {
    const remoteInput = useContext(RemoteInputContext);
    const handleKey = useEffectEvent(onKey);
    useEffect(() => remoteInput.addListener((key) => handleKey(key)), [remoteInput]);
}

/** While `isActive`, every key goes to `onKey` and nowhere else. Afterwards OK is ignored for one second. */
export function useRemoteCapture(isActive, onKey) {
    const remoteInput = useContext(RemoteInputContext);
    const handleKey = useEffectEvent(onKey);
    useLayoutEffect(
        () => (isActive ? remoteInput.captureKeys((key) => handleKey(key)) : undefined),
        [isActive, remoteInput],
    );
}

export function useIsRemoteCaptured() {
    return useStore(useContext(RemoteInputContext).store, (state) => state.captureListener !== null);
}

/** Calls `onBack` on the Back key. While no component uses this hook, Back leaves the app, as both platforms require. */
export function useBackKey(onBack) {
    const { remoteControl } = useServices();
    useEffect(() => remoteControl.claimBackKey(), [remoteControl]);
    useRemoteKeys((key) => {
        if (key === 'back') onBack();
    });
}
