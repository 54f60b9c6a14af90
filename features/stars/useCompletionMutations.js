import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../hooks/useApi';
import { useHouseholdMutation } from '../../hooks/useHouseholdMutation';
import { useToast } from '../../hooks/useOverlay';
import { useServerClock } from '../../hooks/useServerClock';
import { generateId } from '../../utils/generateId';
import { applyPendingCompletions } from '../../utils/pendingCompletions';
import { getHistoryQueryOptions } from './history/useMemberHistory';
import { isTaskDone } from './memberProgress';

// Mutations of one scope are sent in order, so an undo never overtakes its completion.
const COMPLETION_SCOPE = { id: 'completions' };

function createCompletionBody(task, memberId, date) {
    return { id: generateId(), task_id: task.id, member_id: memberId, local_date: date };
}

/** Returns the optimistic actions on today's tasks. A failure reverts the change and shows a toast. */
export function useCompletionActions() {
    const api = useApi();
    const serverClock = useServerClock();
    const { showErrorToast } = useToast();
    const getNowIso = () => new Date(serverClock.getNowMs()).toISOString();

    const createCompletions = useHouseholdMutation({
        scope: COMPLETION_SCOPE,
        mutationFn: (completions) => api.POST('/completions/batch', { body: { completions } }),
        updateSnapshot: (snapshot, completions) =>
            applyPendingCompletions(
                snapshot,
                completions.map((completion) => ({ type: 'complete', completion: { ...completion, source: 'phone' } })),
            ),
        onError: showErrorToast,
    });

    const undoCompletions = useHouseholdMutation({
        scope: COMPLETION_SCOPE,
        async mutationFn({ completionIds, undone_at }) {
            for (const id of completionIds) {
                await api.POST('/completions/{id}/undo', { params: { path: { id } }, body: { undone_at } });
            }
        },
        updateSnapshot: (snapshot, { completionIds, undone_at }) =>
            applyPendingCompletions(
                snapshot,
                completionIds.map((id) => ({ type: 'undo', completion_id: id, undone_at, undone_source: 'phone' })),
            ),
        onError: showErrorToast,
    });

    return {
        /** Calls `onSuccess(completionIds)` once the server has stored them. */
        completeTasks({ tasks, memberId, date, onSuccess }) {
            const completions = tasks.map((task) => ({
                ...createCompletionBody(task, memberId, date),
                completed_at: getNowIso(),
            }));
            createCompletions.mutate(completions, { onSuccess: () => onSuccess?.(completions.map(({ id }) => id)) });
        },
        undoCompletions: (completionIds) => undoCompletions.mutate({ completionIds, undone_at: getNowIso() }),
    };
}

/**
 * Completes tasks of a closed date: `{ date, tasks }`, or without `tasks` all that were due then and are open.
 * It stays pending until the member's history holds the change.
 */
export function useCompletePastTasks(memberId, onSuccess) {
    const api = useApi();
    const queryClient = useQueryClient();
    const { showErrorToast } = useToast();
    const historyOptions = getHistoryQueryOptions(api, memberId);

    async function fetchOpenTasks(date) {
        const days = await queryClient.fetchQuery({ ...historyOptions, retry: false });
        return days
            .filter((day) => day.local_date === date)
            .flatMap((day) => day.tasks.filter((task) => !isTaskDone(task)));
    }

    return useHouseholdMutation({
        async mutationFn({ date, tasks }) {
            const openTasks = tasks ?? (await fetchOpenTasks(date));
            const completions = openTasks.map((task) => createCompletionBody(task, memberId, date));
            await api.POST('/completions/batch', { body: { completions } });
        },
        async onSuccess() {
            await queryClient.invalidateQueries({ queryKey: historyOptions.queryKey });
            onSuccess?.();
        },
        onError: showErrorToast,
    });
}
