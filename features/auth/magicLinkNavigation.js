import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

// The emailed link reopens the app without the parameters of the screen that asked for it.
const returnHrefStore = createStore(() => ({ returnHref: '/' }));

/** Opens the screen that waits for the link or its code. The flow ends at `returnHref`. */
export function openMagicLinkScreen({ email, purpose, returnHref = '/' }) {
    returnHrefStore.setState({ returnHref });
    router.push({ pathname: '/magic-link', params: { email, purpose } });
}

export function closeMagicLinkScreen() {
    const { returnHref } = returnHrefStore.getState();
    returnHrefStore.setState({ returnHref: '/' });
    router.dismissTo(returnHref);
}
