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
        async onSettled(_answer, error) {
            // The household exists if an earlier answer was lost, or if another phone created it.
            if (!error || error.code === 'household_exists')
                await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
        },
    });
}
