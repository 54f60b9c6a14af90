import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../hooks/useServices';
import { useSnapshotStatus } from '../../hooks/useSnapshot';

const FIRST_ATTEMPT_DELAY_MS = 20;
const RETRY_DELAY_SECONDS = 5;
const ACCESS_ERROR_STATUSES = [401, 403];

function postEntry(api, entry) {
    if (entry.type === 'undo') {
        const params = { path: { id: entry.completion_id } };
        return api.POST('/tv/completions/{id}/undo', { params, body: { undone_at: entry.undone_at } });
    }
    const { id, task_id, member_id, local_date, completed_at } = entry.completion;
    return api.POST('/tv/completions', { body: { id, task_id, member_id, local_date, completed_at } });
}

/** Sends `entry`, and marks it accepted or drops it. Throws the ApiError when the entry has to be sent again. */
async function deliverEntry({ entry, queue, api, connectionStore, requestSync }) {
    try {
        const { data } = await postEntry(api, entry);
        queue.acceptEntry(entry, data.version);
    } catch (error) {
        if (error.isTransient) throw error;
        // A duplicate may be in a version that this TV lacks. Dropping it before the sync would show the task as open.
        await requestSync();
        if (ACCESS_ERROR_STATUSES.includes(error.status) || connectionStore.getState().isOffline) throw error;
        queue.removeEntries((other) => other === entry);
    }
}

/** Sends `entry`, the oldest unsent one, until the server accepts or rejects it. Returns whether it has failed so far. */
export function useQueueReplay({ queue, entry, isEnabled }) {
    const { api, connectionStore } = useServices();
    const { requestSync } = useSnapshotStatus();
    const [failedEntry, setFailedEntry] = useState(null);

    useEffect(() => {
        if (!isEnabled || !entry) return undefined;
        let isCurrent = true;
        let timer;

        function attemptDelivery() {
            deliverEntry({ entry, queue, api, connectionStore, requestSync }).catch((error) => {
                if (!isCurrent) return;
                setFailedEntry(entry);
                timer = setTimeout(attemptDelivery, (error.retryAfterSeconds ?? RETRY_DELAY_SECONDS) * SECOND_MS);
            });
        }

        // The request starts in a later task, so that it does not delay the frame that shows the completion.
        timer = setTimeout(attemptDelivery, FIRST_ATTEMPT_DELAY_MS);
        return () => {
            isCurrent = false;
            clearTimeout(timer);
        };
    }, [isEnabled, entry, queue, api, connectionStore, requestSync]);

    return entry === failedEntry;
}
