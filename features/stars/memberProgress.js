import { toLocalTime } from '../../utils/localTime';
import { formatClockTime, formatDate } from '../../utils/formatTime';
import { findActiveCompletion, getDueTasks, isExcused } from '../../utils/schedule';

const LABEL_BY_SOURCE = { tv: ' on the TV', phone: ' on a phone' };

export function isTaskDone(task) {
    return Boolean(task.completion) && !task.completion.undone;
}

function findLastUndoneCompletion(completions, taskId) {
    return completions
        .filter((completion) => completion.task_id === taskId)
        .sort((first, second) => Date.parse(second.undone_at) - Date.parse(first.undone_at))[0];
}

/**
 * Returns a member's due tasks on `date` with their counts. A task's `completion` is the active one, else the one
 * that was undone last, else undefined.
 */
export function getMemberProgress(snapshot, memberId, date) {
    const completions = snapshot.completions.filter(
        (completion) => completion.member_id === memberId && completion.local_date === date,
    );
    const tasks = getDueTasks(snapshot, memberId, date).map((task) => ({
        ...task,
        completion: findActiveCompletion(completions, task.id, date) ?? findLastUndoneCompletion(completions, task.id),
    }));
    const doneCount = tasks.filter(isTaskDone).length;
    return {
        tasks,
        doneCount,
        dueCount: tasks.length,
        fraction: tasks.length === 0 ? 0 : doneCount / tasks.length,
        isExcused: isExcused(snapshot, memberId, date),
    };
}

export function formatProgress({ doneCount, dueCount, isExcused }) {
    if (isExcused) return 'Rest day';
    if (dueCount === 0) return 'Nothing due today';
    return doneCount === dueCount ? 'All done today' : `${doneCount} of ${dueCount} done today`;
}

/** Returns when and where `completion` was made or undone, with the date if that differs from the task's own. */
export function formatCompletion(completion, { utc_offsets, household }) {
    const [verb, instant, source] = completion.undone
        ? ['Unticked', completion.undone_at, completion.undone_source]
        : ['Ticked', completion.completed_at, completion.source];
    const { date, minuteOfDay } = toLocalTime(instant, utc_offsets);
    const dateLabel = date === completion.local_date ? '' : ` ${formatDate(date, 'd MMM')}`;
    return `${verb}${dateLabel} at ${formatClockTime(minuteOfDay, household.clock_format)}${LABEL_BY_SOURCE[source] ?? ''}`;
}
