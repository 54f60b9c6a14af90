import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createNativeRemoteControl } from '../../services/nativeRemoteControl';
import { queueStorage } from '../../services/queueStorage';
import { secureStorage } from '../../services/session/secureStorage';
import TvApp from '../../tv/TvApp';
import { getDevApiUrl } from '../apiUrl';
import { createKeyboardRemoteControl } from '../fakes/keyboardRemoteControl';

const platformServices =
    Platform.OS === 'web'
        ? { secureStorage: AsyncStorage, remoteControl: createKeyboardRemoteControl() }
        : { secureStorage, remoteControl: createNativeRemoteControl() };

const services = { ...platformServices, apiUrl: getDevApiUrl(), cacheStorage: AsyncStorage, queueStorage };

registerRootComponent(() => <TvApp services={services} />);
