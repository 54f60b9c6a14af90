import { BackHandler, TVEventControl, TVEventHandler } from 'react-native';

const KEY_ACTION_DOWN = 0;

// `menu` is the tvOS Back key, which BackHandler reports too.
const IGNORED_EVENT_TYPES = new Set(['focus', 'blur', 'pan', 'menu']);

const KEY_BY_EVENT_TYPE = {
    up: 'up',
    longUp: 'up',
    swipeUp: 'up',
    down: 'down',
    longDown: 'down',
    swipeDown: 'down',
    left: 'left',
    longLeft: 'left',
    swipeLeft: 'left',
    right: 'right',
    longRight: 'right',
    swipeRight: 'right',
    select: 'select',
    longSelect: 'select',
};

/** The remote of an Android TV or an Apple TV. */
export function createNativeRemoteControl() {
    let backClaimCount = 0;

    return {
        requestFocus(view) {
            view.requestTVFocus();
        },

        /** Calls `listener` once per key, on its release, however long it was held. Returns a function that stops it. */
        addKeyListener(listener) {
            const subscriptions = [
                TVEventHandler.addListener(({ eventType, eventKeyAction }) => {
                    if (IGNORED_EVENT_TYPES.has(eventType) || eventKeyAction === KEY_ACTION_DOWN) return;
                    listener(KEY_BY_EVENT_TYPE[eventType] ?? 'other');
                }),
                BackHandler.addEventListener('hardwareBackPress', () => {
                    if (backClaimCount === 0) return false;
                    listener('back');
                    return true;
                }),
            ];
            return () => subscriptions.forEach((subscription) => subscription.remove());
        },

        /** Makes Back reach the key listener instead of leaving the app, until the returned function is called. */
        claimBackKey() {
            backClaimCount += 1;
            TVEventControl.enableTVMenuKey();
            return () => {
                backClaimCount -= 1;
                if (backClaimCount === 0) TVEventControl.disableTVMenuKey();
            };
        },
    };
}
