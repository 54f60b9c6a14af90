import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import PhoneApp from '../../features/shell/PhoneApp';
import { nativePhoneServices } from '../../services/phoneServices';
import { getDevApiUrl } from '../apiUrl';
import { openBrowserAuthSession } from '../fakes/browserAuthSession';
import BrowserDatePicker from '../fakes/BrowserDatePicker';
import { uploadFileWithXhr } from '../fakes/browserUpload';
import { downloadFileInBrowser } from '../fakes/downloadFileInBrowser';
import { createFakeBilling } from '../fakes/fakeBilling';
import DevPanel from '../panel/DevPanel';

const browserServices = {
    secureStorage: AsyncStorage,
    DatePicker: BrowserDatePicker,
    openAuthSession: openBrowserAuthSession,
    uploadFile: uploadFileWithXhr,
    shareRemoteFile: downloadFileInBrowser,
};

const services = {
    ...nativePhoneServices,
    ...(Platform.OS === 'web' && browserServices),
    apiUrl: getDevApiUrl(),
    billing: createFakeBilling(),
};

registerRootComponent(() => (
    <>
        <PhoneApp services={services} />
        <DevPanel services={services} />
    </>
));
