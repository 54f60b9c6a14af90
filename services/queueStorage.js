import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { secureStorage } from './session/secureStorage';

// tvOS keeps AsyncStorage in a cache directory that the system can purge. The Keychain is durable.
export const queueStorage = Platform.OS === 'ios' ? secureStorage : AsyncStorage;
