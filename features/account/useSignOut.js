import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../hooks/useApi';
import { useSession } from '../../hooks/useSession';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** Revokes the token if the server is reachable. The phone erases its only copy either way, so this never fails. */
export function useSignOut() {
    const api = useApi();
    const { endSession } = useSession();
    return useMutation({
        async mutationFn() {
            await Promise.allSettled([api.POST('/auth/logout', { timeoutMs: SIGN_OUT_TIMEOUT_MS })]);
            await endSession();
        },
    });
}
