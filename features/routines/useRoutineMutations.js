import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useToast } from '../../hooks/useOverlay';

function getRoutineParams(routineId) {
    return { path: { id: routineId } };
}

/** Creates an array of routines: all of them or none. */
export function useCreateRoutines() {
    const api = useApi();
    return useHouseholdMutation({ mutationFn: (routines) => api.POST('/routines/batch', { body: { routines } }) });
}

/** Fails with `stale_edit` unless the routine's `updated_at` is the stored one. */
export function useReplaceRoutine() {
    const api = useApi();
    return useHouseholdMutation({
        async mutationFn({ id, ...body }) {
            return (await api.PUT('/routines/{id}', { params: getRoutineParams(id), body })).data;
        },
    });
}

export function useSetRoutineActive() {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        scope: { id: 'routine-active' },
        mutationFn: ({ id, active }) => api.PATCH('/routines/{id}', { params: getRoutineParams(id), body: { active } }),
        updateSnapshot: (snapshot, { id, active }) => ({
            ...snapshot,
            routines: snapshot.routines.map((routine) => (routine.id === id ? { ...routine, active } : routine)),
        }),
        onError: showErrorToast,
    });
}

export function useDeleteRoutine() {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        mutationFn: (routineId) => api.DELETE('/routines/{id}', { params: getRoutineParams(routineId) }),
        onError: showErrorToast,
    });
}
