import AsyncStorage from '@react-native-async-storage/async-storage';

import { openNativeAuthSession } from './nativeAuthSession';
import NativeDatePicker from './NativeDatePicker';
import { uploadFile } from './nativeUpload';
import { secureStorage } from './session/secureStorage';
import { shareRemoteFile } from './shareRemoteFile';

/** The phone's native adapters. An entry point adds `apiUrl` and `billing`. */
export const nativePhoneServices = {
    secureStorage,
    cacheStorage: AsyncStorage,
    DatePicker: NativeDatePicker,
    openAuthSession: openNativeAuthSession,
    uploadFile,
    shareRemoteFile,
};
