import { queryOptions, useQuery } from '@tanstack/react-query';

import { useApi } from '../../../hooks/useApi';

export function getHistoryQueryOptions(api, memberId) {
    return queryOptions({
        queryKey: ['memberHistory', memberId],
        queryFn: async ({ signal }) =>
            (await api.GET('/members/{id}/history', { params: { path: { id: memberId } }, signal })).data,
    });
}

/** The query's `data` is the member's closed dates of the last 30 days, oldest first. */
export function useMemberHistory(memberId) {
    return useQuery(getHistoryQueryOptions(useApi(), memberId));
}
