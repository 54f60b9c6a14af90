import * as Haptics from 'expo-haptics';

// Haptics accompany a visible change, so a device without a vibration motor loses nothing by the rejection.
const ignoreUnavailableHaptics = () => undefined;

export function playSelectionHaptic() {
    Haptics.selectionAsync().catch(ignoreUnavailableHaptics);
}

export function playSuccessHaptic() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreUnavailableHaptics);
}

export function playErrorHaptic() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreUnavailableHaptics);
}
