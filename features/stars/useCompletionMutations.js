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
// One block can hold 900 tasks.
const BATCH_TIMEOUT_MS = 30_000;

function createCompletionBody(task, memberId, date) {
    return { id: generateId(), task_id: task.id, member_id: memberId, local_date: date };
}

function requestCompletions(api, completions) {
    const body = { completions: completions.map(({ source, stars_awarded, ...completion }) => completion) };
    return api.POST('/completions/batch', { body, timeoutMs: BATCH_TIMEOUT_MS });
}

function requestUndo(api, completionId, body = {}) {
    return api.POST('/completions/{id}/undo', { params: { path: { id: completionId } }, body });
}

/** Returns the optimistic actions on today's tasks. A failure reverts the change and shows a toast. */
export function useCompletionActions() {
    const api = useApi();
    const serverClock = useServerClock();
    const { showErrorToast } = useToast();
    const getNowIso = () => new Date(serverClock.getNowMs()).toISOString();

    const createCompletions = useHouseholdMutation({
        scope: COMPLETION_SCOPE,
        mutationFn: (completions) => requestCompletions(api, completions),
        updateSnapshot: (snapshot, completions) =>
            applyPendingCompletions(
                snapshot,
                completions.map((completion) => ({ type: 'complete', completion })),
            ),
        onError: showErrorToast,
    });

    const undoCompletions = useHouseholdMutation({
        scope: COMPLETION_SCOPE,
        async mutationFn({ completionIds, undone_at }) {
            for (const completionId of completionIds) await requestUndo(api, completionId, { undone_at });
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
                source: 'phone',
                stars_awarded: task.stars,
            }));
            createCompletions.mutate(completions, { onSuccess: () => onSuccess?.(completions.map(({ id }) => id)) });
        },
        undoCompletions: (completionIds) => undoCompletions.mutate({ completionIds, undone_at: getNowIso() }),
    };
}

/** A change to a closed date. It is not optimistic, and stays pending until the member's history holds it. */
function useHistoryMutation({ memberId, mutationFn, onSuccess }) {
    const queryClient = useQueryClient();
    const { showErrorToast } = useToast();
    const { queryKey } = getHistoryQueryOptions(useApi(), memberId);
    return useHouseholdMutation({
        mutationFn,
        async onSuccess() {
            await queryClient.invalidateQueries({ queryKey });
            onSuccess?.();
        },
        onError: showErrorToast,
    });
}

/** Takes `{ date, tasks }`. Without `tasks`, it completes all that were due on `date` and are still open. */
export function useCompletePastTasks(memberId, onSuccess) {
    const api = useApi();
    const queryClient = useQueryClient();

    async function fetchOpenTasks(date) {
        const days = await queryClient.fetchQuery({ ...getHistoryQueryOptions(api, memberId), retry: false });
        return days
            .filter((day) => day.local_date === date)
            .flatMap((day) => day.tasks.filter((task) => !isTaskDone(task)));
    }

    async function completeTasks({ date, tasks }) {
        const openTasks = tasks ?? (await fetchOpenTasks(date));
        const completions = openTasks.map((task) => createCompletionBody(task, memberId, date));
        await requestCompletions(api, completions);
    }

    return useHistoryMutation({ memberId, mutationFn: completeTasks, onSuccess });
}

/** Takes a completion's id. The server allows this on the day on which the closed date was marked. */
export function useUndoPastCompletion(memberId) {
    const api = useApi();
    return useHistoryMutation({ memberId, mutationFn: (completionId) => requestUndo(api, completionId) });
}
