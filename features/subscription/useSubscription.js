import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../hooks/useAccount';
import { useApi } from '../../hooks/useApi';

/** Returns the query of the subscription's details: its payer, its store and the links that the snapshot omits. */
export function useSubscription() {
    const api = useApi();
    const hasHousehold = Boolean(useAccount().data?.household_id);
    return useQuery({
        queryKey: ['subscription'],
        queryFn: async ({ signal }) => (await api.GET('/subscription', { signal })).data,
        enabled: hasHousehold,
    });
}
