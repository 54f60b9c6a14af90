import { useQuery, useQueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';

const CALENDARS_QUERY_KEY = ['calendars'];

/** The server reads the calendars before it answers these requests, which takes up to 50 s for one feed. */
export const CALENDAR_FETCH_TIMEOUT_MS = 2 * MINUTE_MS;

/** The household's CalendarLinks. A sync that changes no event bumps no version, so the list is also polled. */
export function useCalendars() {
    const api = useApi();
    return useQuery({
        queryKey: [...CALENDARS_QUERY_KEY, 'links'],
        queryFn: async ({ signal }) => (await api.GET('/calendars', { signal })).data,
        refetchInterval: 5 * MINUTE_MS,
    });
}

/** `{ is_available, accounts }`. */
export function useGoogleStatus() {
    const api = useApi();
    return useQuery({
        queryKey: [...CALENDARS_QUERY_KEY, 'google'],
        queryFn: async ({ signal }) => (await api.GET('/calendars/google', { signal })).data,
    });
}

/** A household mutation `sendRequest(api, variables)` that stays pending until both queries above hold the write. */
export function useCalendarMutation(sendRequest, options) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useHouseholdMutation({
        mutationFn: (variables) => sendRequest(api, variables),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: CALENDARS_QUERY_KEY }),
        ...options,
    });
}

export function useUpdateCalendar(id, options) {
    return useCalendarMutation(
        (api, body) => api.PATCH('/calendars/{id}', { params: { path: { id } }, body }),
        options,
    );
}
