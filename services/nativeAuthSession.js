import { openAuthSessionAsync } from 'expo-web-browser';

/** Opens `url` in the system browser. Resolves to the URL that returned to `returnUrl`, or null when closed. */
export async function openNativeAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
}
