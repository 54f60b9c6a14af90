import { createStore } from 'zustand/vanilla';

const SELECT_GUARD_MS = 1000;

/**
 * Routes the keys of a `remoteControl` adapter. Each key goes to every listener, unless an overlay has captured the
 * remote: then it goes to that overlay alone.
 */
export function createRemoteInput(remoteControl) {
    const listeners = new Set();
    const store = createStore(() => ({ captureListener: null }));
    let selectGuardTimer = null;

    function dispatchKey(key) {
        const { captureListener } = store.getState();
        const recipients = captureListener ? [captureListener] : [...listeners];
        recipients.forEach((listener) => listener(key));
    }

    function startSelectGuard() {
        clearTimeout(selectGuardTimer);
        selectGuardTimer = setTimeout(() => {
            selectGuardTimer = null;
        }, SELECT_GUARD_MS);
    }

    return {
        store,

        start() {
            const removeKeyListener = remoteControl.addKeyListener(dispatchKey);
            return () => {
                removeKeyListener();
                clearTimeout(selectGuardTimer);
            };
        },

        addListener(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        /** Returns a function that ends the capture, after which OK is ignored for `SELECT_GUARD_MS`. */
        captureKeys(captureListener) {
            const releaseBackKey = remoteControl.claimBackKey();
            store.setState({ captureListener });
            return () => {
                releaseBackKey();
                startSelectGuard();
                store.setState({ captureListener: null });
            };
        },

        isSelectAllowed: () => !store.getState().captureListener && selectGuardTimer === null,
    };
}
