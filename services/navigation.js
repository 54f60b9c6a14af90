import { router } from 'expo-router';

/** Pops the current screen. A screen that a deep link opened has no history, and is replaced by the first screen. */
export function navigateBack() {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}
