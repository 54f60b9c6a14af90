import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useSession } from '../../hooks/useSession';

export function useInvitations() {
    const api = useApi();
    return useQuery({
        queryKey: ['invitations'],
        queryFn: async ({ signal }) => (await api.GET('/invitations', { signal })).data,
    });
}

/** Takes `{ id, email? }`. Without an email, the result has the `url` and `code` to share. */
export function useCreateInvitation() {
    const api = useApi();
    return useHouseholdMutation({ mutationFn: async (body) => (await api.POST('/invitations', { body })).data });
}

export function useWithdrawInvitation() {
    const api = useApi();
    return useHouseholdMutation({
        mutationFn: (invitation) =>
            api.DELETE('/invitations/{invitation_id}', { params: { path: { invitation_id: invitation.id } } }),
    });
}

/** Takes a code. It is not a query, because signing in to accept the invitation erases the query cache. */
export function usePreviewInvitation() {
    const api = useApi();
    return useMutation({
        mutationFn: async (code) => ({ code, ...(await api.POST('/invitations/preview', { body: { code } })).data }),
    });
}

/** Takes `{ code, confirm_household_deletion }`. */
export function useAcceptInvitation() {
    const api = useApi();
    const { resetCaches } = useSession();
    return useMutation({ mutationFn: (body) => api.POST('/invitations/accept', { body }), onSuccess: resetCaches });
}
