import { useApi } from './useApi';
import { useHouseholdMutation } from './useHouseholdMutation';
import { useToast } from './useOverlay';

/** Returns the mutation that patches household settings. The change shows at once, and a failure shows a toast. */
export function useUpdateHousehold(mutationOptions) {
    const api = useApi();
    const { showErrorToast } = useToast();
    return useHouseholdMutation({
        mutationFn: (changes) => api.PATCH('/household', { body: changes }),
        updateSnapshot: (snapshot, changes) => ({ ...snapshot, household: { ...snapshot.household, ...changes } }),
        onError: showErrorToast,
        ...mutationOptions,
    });
}
