import { useApi } from '../../../hooks/useApi';
import { useHouseholdMutation } from '../../../hooks/useHouseholdMutation';
import { useToast } from '../../../hooks/useOverlay';
import { generateId } from '../../../utils/generateId';

/** Returns the request body that excuses one date for one member. */
export function createSingleDatePeriod(memberId, date) {
    return {
        id: generateId(),
        member_ids: [memberId],
        first_date: date,
        last_date: date,
        repeats_biweekly: false,
        note: '',
    };
}

export function useCreateExcusedPeriod(mutationOptions) {
    const api = useApi();
    return useHouseholdMutation({ mutationFn: (body) => api.POST('/excused-periods', { body }), ...mutationOptions });
}

export function useDeleteExcusedPeriod() {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        mutationFn: (periodId) => api.DELETE('/excused-periods/{id}', { params: { path: { id: periodId } } }),
        updateSnapshot: (snapshot, periodId) => ({
            ...snapshot,
            excused_periods: snapshot.excused_periods.filter((period) => period.id !== periodId),
        }),
        onError: showErrorToast,
    });
}
