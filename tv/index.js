import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { getApiUrl } from '../services/apiUrl';
import { createNativeRemoteControl } from '../services/nativeRemoteControl';
import { queueStorage } from '../services/queueStorage';
import { secureStorage } from '../services/session/secureStorage';
import TvApp from './TvApp';

const services = {
    apiUrl: getApiUrl(),
    secureStorage,
    cacheStorage: AsyncStorage,
    queueStorage,
    remoteControl: createNativeRemoteControl(),
};

registerRootComponent(() => <TvApp services={services} />);
