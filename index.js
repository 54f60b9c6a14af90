import { registerRootComponent } from 'expo';

import PhoneApp from './features/shell/PhoneApp';
import { getApiUrl } from './services/apiUrl';
import { nativePhoneServices } from './services/phoneServices';
import { createStoreBilling } from './services/storeBilling';

const services = { ...nativePhoneServices, apiUrl: getApiUrl(), billing: createStoreBilling() };

registerRootComponent(() => <PhoneApp services={services} />);
