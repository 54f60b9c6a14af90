import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../hooks/useApi';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

// A large household has many rows to delete.
const DELETION_TIMEOUT_MS = 60_000;

/** Downloads the export archive and offers it in the system share sheet. */
export function useExportData() {
    const { apiUrl, shareRemoteFile } = useServices();
    const { token } = useSession();
    return useMutation({
        mutationFn: () =>
            shareRemoteFile({
                url: `${apiUrl}/account/export`,
                headers: { Authorization: `Bearer ${token}` },
                fileName: 'starnest-data.zip',
                mimeType: 'application/zip',
            }),
    });
}

export function useDeleteAccount() {
    const api = useApi();
    const { endSession } = useSession();
    return useMutation({
        mutationFn: () => api.DELETE('/account', { timeoutMs: DELETION_TIMEOUT_MS }),
        onSuccess: endSession,
    });
}
