import { formatCount } from '../../utils/formatCount';
import { formatClockTime, formatDate } from '../../utils/formatTime';
import { toLocalTime } from '../../utils/localTime';
import { getDueTasks, isExcused } from '../../utils/schedule';

const LABEL_BY_SOURCE = { tv: ' on the TV', phone: ' on a phone' };

export function isTaskDone(task) {
    return Boolean(task.completion) && !task.completion.undone;
}

/** Maps each task id to its active completion, or else to the one that was undone last. */
function indexLatestCompletions(completions) {
    const undoneCompletions = completions
        .filter((completion) => completion.undone)
        .sort((first, second) => Date.parse(first.undone_at) - Date.parse(second.undone_at));
    const activeCompletions = completions.filter((completion) => !completion.undone);
    return new Map([...undoneCompletions, ...activeCompletions].map((completion) => [completion.task_id, completion]));
}

/** Returns a member's due tasks on `date`, each with its latest `completion`, and their counts. */
export function getMemberProgress(snapshot, memberId, date) {
    const completionByTaskId = indexLatestCompletions(
        snapshot.completions.filter(({ member_id, local_date }) => member_id === memberId && local_date === date),
    );
    const tasks = getDueTasks(snapshot, memberId, date).map((task) => ({
        ...task,
        completion: completionByTaskId.get(task.id),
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

/** Returns when and where a task was completed or undone, or its stars if it has no `completion`. */
export function formatTaskDetail({ stars, completion }, { utc_offsets, household }) {
    if (!completion) return formatCount(stars, 'star');
    const [verb, instant, source] = completion.undone
        ? ['Unticked', completion.undone_at, completion.undone_source]
        : ['Ticked', completion.completed_at, completion.source];
    const { date, minuteOfDay } = toLocalTime(instant, utc_offsets);
    const dateLabel = date === completion.local_date ? '' : ` ${formatDate(date, 'd MMM')}`;
    return `${verb}${dateLabel} at ${formatClockTime(minuteOfDay, household.clock_format)}${LABEL_BY_SOURCE[source] ?? ''}`;
}
