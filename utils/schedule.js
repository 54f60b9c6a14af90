// The server's twin of this module is starnest/routines/schedule.py. test/scheduleCases.json tests both.
import { DAYS_PER_WEEK } from '../constants/time';
import { addDaysToDate, countDaysBetween, getWeekdayIndex } from './localTime';
import { getWeekStart, hasWeekday } from './weekdays';

export const BLOCKS = ['morning', 'afternoon', 'evening'];

const AFTERNOON_START_MINUTE = 12 * 60;
const EVENING_START_MINUTE = 17 * 60;
const BIWEEKLY_CYCLE_DAYS = 14;

export function getBlockAt(minuteOfDay) {
    if (minuteOfDay < AFTERNOON_START_MINUTE) {
        return 'morning';
    }
    return minuteOfDay < EVENING_START_MINUTE ? 'afternoon' : 'evening';
}

function isInCycle({ date, firstDate, activeDayCount }) {
    const elapsedDays = countDaysBetween(firstDate, date);
    return elapsedDays >= 0 && elapsedDays % BIWEEKLY_CYCLE_DAYS < activeDayCount;
}

function isInExcusedPeriod(period, date) {
    if (!period.repeats_biweekly) {
        return period.first_date <= date && date <= period.last_date;
    }
    const activeDayCount = countDaysBetween(period.first_date, period.last_date) + 1;
    return isInCycle({ date, firstDate: period.first_date, activeDayCount });
}

export function isExcused(snapshot, memberId, date) {
    return snapshot.excused_periods.some(
        (period) => period.member_ids.includes(memberId) && isInExcusedPeriod(period, date),
    );
}

export function isRoutineScheduled(routine, date) {
    if (!routine.active) {
        return false;
    }
    if (routine.recurrence === 'once') {
        return routine.anchor_date === date;
    }
    if (!hasWeekday(routine.days, getWeekdayIndex(date))) {
        return false;
    }
    if (routine.recurrence === 'biweekly') {
        return isInCycle({ date, firstDate: getWeekStart(routine.anchor_date), activeDayCount: DAYS_PER_WEEK });
    }
    return true;
}

/** Returns the member's due tasks in block order, each with its routine's `block` and `routine_id`. */
export function getDueTasks(snapshot, memberId, date) {
    if (isExcused(snapshot, memberId, date)) {
        return [];
    }
    const routines = snapshot.routines.filter(
        (routine) => routine.member_id === memberId && isRoutineScheduled(routine, date),
    );
    return BLOCKS.flatMap((block) => routines.filter((routine) => routine.block === block)).flatMap((routine) =>
        routine.tasks
            .filter((task) => !task.starts_on || task.starts_on <= date)
            .map((task) => ({ ...task, block: routine.block, routine_id: routine.id })),
    );
}

export function findActiveCompletion(completions, taskId, date) {
    return completions.find(
        (completion) => completion.task_id === taskId && completion.local_date === date && !completion.undone,
    );
}

/** Returns `{ date, block, tasks }` for the first block after `block` with due tasks, or null if none is within 14 days. */
export function findNextDueBlock(snapshot, memberId, date, block) {
    for (let dayOffset = 0; dayOffset <= BIWEEKLY_CYCLE_DAYS; dayOffset += 1) {
        const candidateDate = addDaysToDate(date, dayOffset);
        const laterTasks = getDueTasks(snapshot, memberId, candidateDate).filter(
            (task) => dayOffset > 0 || BLOCKS.indexOf(task.block) > BLOCKS.indexOf(block),
        );
        if (laterTasks.length > 0) {
            const nextBlock = laterTasks[0].block;
            return {
                date: candidateDate,
                block: nextBlock,
                tasks: laterTasks.filter((task) => task.block === nextBlock),
            };
        }
    }
    return null;
}
