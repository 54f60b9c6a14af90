import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../hooks/useAccount';
import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useSession } from '../../hooks/useSession';

/** The household's parents. The query is disabled for an account without a household. */
export function useParents() {
    const api = useApi();
    const { data: account } = useAccount();
    return useQuery({
        queryKey: ['parents'],
        queryFn: async ({ signal }) => (await api.GET('/parents', { signal })).data,
        enabled: Boolean(account?.household_id),
    });
}

export function useGrantOwnership() {
    const api = useApi();
    return useHouseholdMutation({
        mutationFn: (parent) =>
            api.POST('/parents/{parent_id}/ownership', { params: { path: { parent_id: parent.id } } }),
    });
}

/** Removing the signed-in parent ends the session, because the server revokes a removed parent's tokens. */
export function useRemoveParent() {
    const api = useApi();
    const { data: account } = useAccount();
    const { endSession } = useSession();
    return useHouseholdMutation({
        async mutationFn(parent) {
            await api.DELETE('/parents/{parent_id}', { params: { path: { parent_id: parent.id } } });
            if (parent.id === account.id) await endSession();
        },
    });
}

/** Whether the household is deleted when the parent with `accountId` leaves it. */
export function isSoleOwner(parents, accountId) {
    const owners = parents.filter((parent) => parent.is_owner);
    return owners.length === 1 && owners[0].id === accountId;
}
