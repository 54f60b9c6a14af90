// Pure builders of the request bodies of POST and PUT /routines.
import { DAYS_PER_WEEK } from '../../constants/time';
import { generateId } from '../../utils/generateId';
import { addDaysToDate, countDaysBetween } from '../../utils/localTime';
import { BLOCKS, getBlockAt, getDueTasks } from '../../utils/schedule';
import { getWeekStart } from '../../utils/weekdays';

/** Returns the Monday of the first week, from the week of `today` on, in which a biweekly routine is due. */
export function getNextDueWeekStart(anchorDate, today) {
    const currentWeekStart = getWeekStart(today);
    const elapsedWeeks = countDaysBetween(getWeekStart(anchorDate), currentWeekStart) / DAYS_PER_WEEK;
    if (elapsedWeeks < 0) return getWeekStart(anchorDate);
    return addDaysToDate(currentWeekStart, (elapsedWeeks % 2) * DAYS_PER_WEEK);
}

/** Returns a new active routine for `memberId` with the schedule and tasks of `source`, a routine or a template. */
export function copyRoutine(source, memberId) {
    return {
        id: generateId(),
        member_id: memberId,
        title: source.title,
        days: source.days,
        block: source.block,
        active: true,
        recurrence: source.recurrence ?? 'weekly',
        anchor_date: source.anchor_date ?? null,
        tasks: source.tasks.map(({ title, icon, stars }) => ({
            id: generateId(),
            title,
            icon,
            stars,
            starts_on: null,
        })),
    };
}

/** Returns a copy of the biweekly `routine` for `memberId` that is due in the weeks in which `routine` is not. */
export function createAlternatingRoutine(routine, memberId, today) {
    const currentWeekStart = getWeekStart(today);
    const isDueThisWeek = getNextDueWeekStart(routine.anchor_date, today) === currentWeekStart;
    const anchorDate = addDaysToDate(currentWeekStart, isDueThisWeek ? DAYS_PER_WEEK : 0);
    return { ...copyRoutine(routine, memberId), active: routine.active, anchor_date: anchorDate };
}

/**
 * Returns the tasks that saving `routines` would make due in a block that has already ended today, for members with a
 * streak. One-time routines are left out, because a later start would mean that they are never due.
 */
export function findRetroactiveTasks({ snapshot, routines, date, minuteOfDay }) {
    const endedBlocks = BLOCKS.slice(0, BLOCKS.indexOf(getBlockAt(minuteOfDay)));
    const repeatingRoutines = routines.filter((routine) => routine.recurrence !== 'once');
    return snapshot.members
        .filter((member) => member.current_streak > 0)
        .flatMap((member) => {
            const dueTaskIds = new Set(getDueTasks(snapshot, member.id, date).map((task) => task.id));
            return getDueTasks({ ...snapshot, routines: repeatingRoutines }, member.id, date).filter(
                (task) => endedBlocks.includes(task.block) && !dueTaskIds.has(task.id),
            );
        });
}

/** Returns `routines` with `starts_on` set to `startDate` on each of `deferredTasks`. */
export function deferTasks(routines, deferredTasks, startDate) {
    const taskIds = new Set(deferredTasks.map((task) => task.id));
    return routines.map((routine) => ({
        ...routine,
        tasks: routine.tasks.map((task) => (taskIds.has(task.id) ? { ...task, starts_on: startDate } : task)),
    }));
}
