import * as SecureStore from 'expo-secure-store';

// A background launch of a locked phone can still read the token, and a backup never carries it to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The Keychain or Keystore, behind the AsyncStorage interface. */
export const secureStorage = {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
