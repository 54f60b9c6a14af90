import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Whether the last request failed to reach the API, whatever the device says of its network. */
export function useIsOffline() {
    return useStore(useServices().connectionStore, (state) => state.isOffline);
}
