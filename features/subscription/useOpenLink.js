import { openURL } from 'expo-linking';

import { useToast } from '../../hooks/useOverlay';

/** Returns a function that opens a URL in the app that handles it, such as the store or the browser. */
export function useOpenLink() {
    const { showToast } = useToast();
    return (url) =>
        openURL(url).catch(() => showToast('That link couldn’t be opened on this phone.', { tone: 'error' }));
}
