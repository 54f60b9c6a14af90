import { useConfirm } from '../../hooks/useOverlay';
import { useServerClock } from '../../hooks/useServerClock';
import { useSnapshot } from '../../hooks/useSnapshot';
import { addDaysToDate, toLocalTime } from '../../utils/localTime';
import { deferTasks, findRetroactiveTasks } from './routineBodies';

function buildConfirmation(tasks) {
    const subject = tasks.length === 1 ? `“${tasks[0].title}”` : 'the new tasks';
    return {
        title: 'When should this start?',
        message: `The ${tasks[0].block} is already over. If you add ${subject} to today, the streak ends at midnight unless everything gets ticked.`,
        confirmLabel: 'From tomorrow',
        cancelLabel: 'Today too',
    };
}

/** Returns `applyStartDates(routines)`, which resolves to the routines to save, or to null if the user cancels. */
export function useStartDatePrompt() {
    const snapshot = useSnapshot();
    const serverClock = useServerClock();
    const confirm = useConfirm();

    return async function applyStartDates(routines) {
        const { date, minuteOfDay } = toLocalTime(serverClock.getNowMs(), snapshot.utc_offsets);
        const tasks = findRetroactiveTasks({ snapshot, routines, date, minuteOfDay });
        if (tasks.length === 0) return routines;

        const isDeferred = await confirm(buildConfirmation(tasks));
        if (isDeferred === null) return null;
        return isDeferred ? deferTasks(routines, tasks, addDaysToDate(date, 1)) : routines;
    };
}
