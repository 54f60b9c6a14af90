import { Stack } from 'expo-router';

import { useAccessState } from '../../hooks/useAccessState';
import AccountLoadingScreen from './AccountLoadingScreen';

/** The layout of a guarded route group. Its screens render only with a loaded account. */
export default function GroupLayout() {
    return useAccessState() === 'loading' ? <AccountLoadingScreen /> : <Stack screenOptions={{ headerShown: false }} />;
}
