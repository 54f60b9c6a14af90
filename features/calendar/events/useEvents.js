import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../../hooks/useApi';
import { useHouseholdMutation } from '../../../hooks/useHouseholdMutation';
import { useToast } from '../../../hooks/useOverlay';
import { generateId } from '../../../utils/generateId';

const OCCURRENCE_PATH = '/events/{id}/occurrences/{occurrence_date}';

/** The next occurrence of each local event that the snapshot does not reach. */
export function useLaterEvents() {
    const api = useApi();
    return useQuery({
        queryKey: ['events', 'later'],
        queryFn: async ({ signal }) => (await api.GET('/events/later', { signal })).data,
    });
}

/** The local event `id`, read once for an editor, so that a later change cannot discard the input. */
export function useEventToEdit(id) {
    const api = useApi();
    return useQuery({
        queryKey: ['events', id],
        queryFn: async ({ signal }) => (await api.GET('/events/{id}', { params: { path: { id } }, signal })).data,
        enabled: Boolean(id),
        staleTime: Infinity,
        gcTime: 0,
        meta: { isPersisted: false, isVersionIndependent: true },
    });
}

/** Saves a new event, the event `id`, or its one occurrence on `occurrenceDate`. */
export function useSaveEvent({ id, occurrenceDate }) {
    const api = useApi();
    // A retry repeats the id, so that it creates nothing twice.
    const [newId] = useState(generateId);
    return useHouseholdMutation({
        mutationFn(fields) {
            const body = { id: newId, ...fields };
            if (!id) return api.POST('/events', { body });
            if (!occurrenceDate) return api.PATCH('/events/{id}', { params: { path: { id } }, body: fields });
            return api.PUT(OCCURRENCE_PATH, { params: { path: { id, occurrence_date: occurrenceDate } }, body });
        },
    });
}

/** Deletes `{ id }`, or with `occurrence_date` that one occurrence. */
export function useDeleteEvent() {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        mutationFn: (path) => api.DELETE(path.occurrence_date ? OCCURRENCE_PATH : '/events/{id}', { params: { path } }),
        updateSnapshot(snapshot, { id, occurrence_date: occurrenceDate }) {
            const isDeleted = (event) =>
                event.id === id && (!occurrenceDate || event.occurrence_date === occurrenceDate);
            return { ...snapshot, events: snapshot.events.filter((event) => !isDeleted(event)) };
        },
        onError: showErrorToast,
    });
}
