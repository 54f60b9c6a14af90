import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '../../hooks/useAccount';
import { useApi } from '../../hooks/useApi';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../account/useSignOut';

/** Takes `{ email, password }`. `path` is /auth/login or /auth/signup. */
export function usePasswordSignIn(path) {
    const api = useApi();
    const { startSession } = useSession();
    return useMutation({
        mutationFn: (body) => api.POST(path, { body }),
        onSuccess: ({ data }) => startSession(data.token),
    });
}

/** Takes `{ email, purpose }`. */
export function useSendMagicLink() {
    const api = useApi();
    return useMutation({ mutationFn: (body) => api.POST('/auth/magic', { body }) });
}

/** Takes `{ link_token }` or `{ email, code }`. An existing session ends only once the server accepts them. */
export function useMagicLinkSignIn() {
    const api = useApi();
    const { token, startSession } = useSession();
    const signOut = useSignOut();
    return useMutation({
        async mutationFn(body) {
            const { data } = await api.POST(body.link_token ? '/auth/magic/token' : '/auth/magic/code', { body });
            if (token) await signOut.mutateAsync();
            await startSession(data.token);
            return data;
        },
    });
}

/** Takes `{ new_password, current_password? }`. */
export function useSavePassword() {
    const api = useApi();
    const updateAccount = useAccountCacheUpdate();
    return useMutation({
        mutationFn: (body) => api.PUT('/account/password', { body }),
        onSuccess: () => updateAccount({ has_password: true }),
    });
}

export function useCompleteReview() {
    const api = useApi();
    const updateAccount = useAccountCacheUpdate();
    return useMutation({
        mutationFn: () => api.POST('/account/review'),
        onSuccess: () => updateAccount({ needs_review: false }),
    });
}

function useAccountCacheUpdate() {
    const queryClient = useQueryClient();
    return (changes) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, (account) => account && { ...account, ...changes });
}
