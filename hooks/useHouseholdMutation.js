import { useMutation, useQueryClient } from '@tanstack/react-query';

import { syncSnapshot } from '../services/sync/snapshotQuery';

/**
 * A mutation that changes the household. It stays pending until the snapshot holds the write.
 *
 * While it is pending, useSnapshot() shows `updateSnapshot(snapshot, variables)`. That function must be idempotent,
 * because a push can deliver the write first. A failure needs no rollback: the update ends with the mutation.
 */
export function useHouseholdMutation({ mutationFn, updateSnapshot, ...options }) {
    const queryClient = useQueryClient();
    return useMutation({
        ...options,
        meta: { updateSnapshot },
        async mutationFn(variables) {
            const result = await mutationFn(variables);
            await syncSnapshot(queryClient);
            return result;
        },
    });
}
