import { useState } from 'react';

import { useServerClock } from '../../hooks/useServerClock';
import { useSnapshot } from '../../hooks/useSnapshot';
import { addDaysToDate, toLocalTime } from '../../utils/localTime';
import { deferTasks, findRetroactiveTasks } from './routineBodies';

/**
 * Returns `applyStartDates(routines)`, which resolves to the routines to save, or to null if the user cancels.
 * While it waits for an answer, `prompt` holds the props of a StartDateSheet.
 */
export function useStartDatePrompt() {
    const snapshot = useSnapshot();
    const serverClock = useServerClock();
    const [prompt, setPrompt] = useState(null);

    async function applyStartDates(routines) {
        const { date, minuteOfDay } = toLocalTime(serverClock.getNowMs(), snapshot.utc_offsets);
        const tasks = findRetroactiveTasks({ snapshot, routines, date, minuteOfDay });
        if (tasks.length === 0) return routines;

        const answer = await new Promise((onAnswer) => setPrompt({ tasks, onAnswer }));
        setPrompt(null);
        if (answer === 'tomorrow') return deferTasks(routines, tasks, addDaysToDate(date, 1));
        return answer === 'today' ? routines : null;
    }

    return { applyStartDates, prompt };
}
