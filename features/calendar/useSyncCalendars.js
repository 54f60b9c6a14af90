import { useToast } from '../../hooks/useOverlay';
import { CALENDAR_FETCH_TIMEOUT_MS, useCalendarMutation } from './useCalendars';

/** Returns `syncCalendars()`, which resolves when the sync has ended and shows a failed request as a toast. */
export function useSyncCalendars() {
    const { showErrorToast } = useToast();
    const sync = useCalendarMutation((api) => api.POST('/calendars/sync', { timeoutMs: CALENDAR_FETCH_TIMEOUT_MS }));
    return () => sync.mutateAsync().catch(showErrorToast);
}
