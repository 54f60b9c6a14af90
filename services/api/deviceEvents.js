import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Feeds the device's network and foreground changes to react-query. Returns a function that stops it. */
export function forwardDeviceEvents() {
    const subscriptions = [
        addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
        AppState.addEventListener('change', (appState) => focusManager.setFocused(appState !== 'background')),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
}
