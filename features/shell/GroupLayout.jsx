import { Stack } from 'expo-router';

import { useAccessState } from '../../hooks/useAccessState';
import AccountLoadingScreen from './AccountLoadingScreen';
import { useStackOptions } from './useStackOptions';

/** The layout of a guarded route group. Its screens render only with a loaded account. */
export default function GroupLayout() {
    const screenOptions = useStackOptions();
    return useAccessState() === 'loading' ? <AccountLoadingScreen /> : <Stack screenOptions={screenOptions} />;
}
