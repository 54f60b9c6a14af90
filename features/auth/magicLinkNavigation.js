import { router } from 'expo-router';
import { createStore } from 'zustand/vanilla';

// The emailed link reopens the app without the parameters of the screen that asked for it.
const returnPathStore = createStore(() => ({ returnPath: '/' }));

/** Opens the screen that waits for the link or its code. The flow ends at `returnPath`. */
export function openMagicLinkScreen({ email, purpose, returnPath = '/' }) {
    returnPathStore.setState({ returnPath });
    router.push({ pathname: '/magic-link', params: { email, purpose } });
}

export function closeMagicLinkScreen() {
    const { returnPath } = returnPathStore.getState();
    returnPathStore.setState({ returnPath: '/' });
    router.dismissTo(returnPath);
}
