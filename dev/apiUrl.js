import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the address of the dev server, which runs on the machine that serves the bundle. */
export function getDevApiUrl() {
    const { extra, hostUri } = Constants.expoConfig;
    if (Platform.OS !== 'web') return `http://${hostUri.split(':')[0]}:${extra.apiPort}`;
    // The browser tests store the address of their own server.
    return localStorage.getItem('starnest.dev.apiUrl') ?? `http://${location.hostname}:${extra.apiPort}`;
}
