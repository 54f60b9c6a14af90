import { formatCount } from '../../utils/formatCount';
import { formatRelativeDate } from '../../utils/formatTime';
import { getWeekStart } from '../../utils/weekdays';
import { getNextDueWeekStart } from './routineBodies';

export const LABEL_BY_BLOCK = { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' };

export function formatTaskTotals(tasks) {
    const starCount = tasks.reduce((total, task) => total + task.stars, 0);
    return `${formatCount(tasks.length, 'task')} · ${formatCount(starCount, 'star')}`;
}

export function formatRoutineSummary({ block, tasks, active }) {
    const totals = active ? formatTaskTotals(tasks) : `${formatCount(tasks.length, 'task')} · paused`;
    return `${LABEL_BY_BLOCK[block]} · ${totals}`;
}

/** Returns null for a weekly routine. */
export function formatRecurrence({ recurrence, anchor_date }, today) {
    if (recurrence === 'once') return `Once · ${formatRelativeDate(anchor_date, today, 'EEE d MMM')}`;
    if (recurrence === 'weekly') return null;
    const isDueThisWeek = getNextDueWeekStart(anchor_date, today) === getWeekStart(today);
    return `Every other week · ${isDueThisWeek ? 'on' : 'off'} this week`;
}

/** Returns "Mira", "Mira and Theo" or "Mira, Theo and Juno". Hermes has no Intl.ListFormat. */
export function formatNameList(members) {
    const names = members.map((member) => member.name);
    return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}
