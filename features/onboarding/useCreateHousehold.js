import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '../../hooks/useAccount';
import { useApi } from '../../hooks/useApi';
import { toLocationFields } from '../settings/householdForm';

/** The route guards leave Create Household as soon as the cached account has a household. */
export function useCreateHousehold() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: ({ city, ...fields }) => api.POST('/household', { body: { ...fields, ...toLocationFields(city) } }),
        // Also after a failure: the household exists if only the answer was lost, or if another phone created it.
        onSettled: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
    });
}
