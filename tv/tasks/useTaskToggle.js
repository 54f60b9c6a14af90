import { useCallback, useLayoutEffect, useRef } from 'react';

import { UNDO_WINDOW_MS } from '../../constants/limits';
import { useServerClock } from '../../hooks/useServerClock';
import { generateId } from '../../utils/generateId';
import { areStarsSpent } from '../../utils/pendingCompletions';
import { useCompletionQueue } from '../completion-queue/useCompletionQueue';
import { useQueuedSnapshot } from '../completion-queue/useQueuedSnapshot';

/** Returns the message that explains why `item` cannot be toggled at `nowMs`, or null when it can. */
function findRefusal({ snapshot, item: { task, completion, isViewOnly }, nowMs }) {
    if (!completion) {
        return isViewOnly ? { emoji: '⏰', title: 'Not just yet', detail: `This one is for the ${task.block}` } : null;
    }
    if (nowMs - Date.parse(completion.completed_at) > UNDO_WINDOW_MS) {
        return { emoji: '📱', title: 'Ask a grown-up to undo this', detail: 'They can do it on their phone' };
    }
    if (areStarsSpent(snapshot, completion)) {
        return { emoji: '🎁', title: 'This one stays done', detail: 'Its stars are already spent' };
    }
    return null;
}

function createEntry({ memberId, item: { task, completion }, date, timestamp }) {
    if (completion) return { type: 'undo', completion_id: completion.id, undone_at: timestamp, undone_source: 'tv' };
    return {
        type: 'complete',
        completion: {
            id: generateId(),
            task_id: task.id,
            member_id: memberId,
            local_date: date,
            completed_at: timestamp,
            source: 'tv',
            stars_awarded: task.stars,
        },
    };
}

/**
 * Returns `toggleTask(memberId, item)`, which queues a completion or an undo and returns the change of the star
 * balance. When a rule forbids the change, it calls `onRefusal` with the message and returns 0.
 */
export function useTaskToggle({ date, onRefusal }) {
    const queue = useCompletionQueue();
    const serverClock = useServerClock();
    // The ref keeps the function's identity across completions, so that memoized columns and rows do not render.
    const snapshot = useQueuedSnapshot();
    const snapshotRef = useRef(snapshot);
    useLayoutEffect(() => {
        snapshotRef.current = snapshot;
    });

    return useCallback(
        (memberId, item) => {
            const nowMs = serverClock.getNowMs();
            const refusal = findRefusal({ snapshot: snapshotRef.current, item, nowMs });
            if (refusal) {
                onRefusal(refusal);
                return 0;
            }
            queue.addEntry(createEntry({ memberId, item, date, timestamp: new Date(nowMs).toISOString() }));
            return item.completion ? -item.completion.stars_awarded : item.task.stars;
        },
        [queue, serverClock, date, onRefusal],
    );
}
