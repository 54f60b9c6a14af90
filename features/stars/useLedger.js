import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';

const LEDGER_PAGE_SIZE = 50;

/** The query's `data` is the loaded entries, newest first. */
export function useLedger(memberId) {
    const api = useApi();
    return useInfiniteQuery({
        queryKey: ['ledger', memberId],
        async queryFn({ pageParam, signal }) {
            const params = { path: { id: memberId }, query: { before: pageParam } };
            return (await api.GET('/members/{id}/ledger', { params, signal })).data;
        },
        initialPageParam: null,
        getNextPageParam: (entries) => (entries.length < LEDGER_PAGE_SIZE ? null : entries.at(-1).id),
        select: ({ pages }) => pages.flat(),
    });
}

/** Resolves to the new ledger entry. */
export function useRedeemStars() {
    const api = useApi();
    return useHouseholdMutation({ mutationFn: async (body) => (await api.POST('/redeem', { body })).data });
}

/** Resolves to the new ledger entry, whose deduction stops at a balance of 0. */
export function useAdjustStars() {
    const api = useApi();
    return useHouseholdMutation({ mutationFn: async (body) => (await api.POST('/star-adjustments', { body })).data });
}
