import { useServices } from './useServices';

/** Returns the clock whose `getNowMs()` is corrected by the server's time. */
export function useServerClock() {
    return useServices().serverClock;
}
