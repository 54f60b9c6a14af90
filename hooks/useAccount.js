import { useQuery } from '@tanstack/react-query';

import { useApi } from './useApi';
import { useSession } from './useSession';

export const ACCOUNT_QUERY_KEY = ['account'];

/** Returns the query of the signed-in account. It is disabled while there is no session. */
export function useAccount() {
    const api = useApi();
    const { token } = useSession();
    return useQuery({
        queryKey: ACCOUNT_QUERY_KEY,
        queryFn: async ({ signal }) => (await api.GET('/account', { signal })).data,
        enabled: Boolean(token),
    });
}
