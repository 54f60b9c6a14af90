import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import DataProvider from '../../components/DataProvider';

const routeContext = require.context('../../app', true, /\.jsx$/);

// PhoneLayout hides the splash screen once the session and the fonts are loaded.
SplashScreen.preventAutoHideAsync();

export default function PhoneApp({ services }) {
    return (
        <DataProvider services={services}>
            <ExpoRoot context={routeContext} />
        </DataProvider>
    );
}
