import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { formatCount } from './formatCount';
import { countDaysBetween } from './localTime';

const LABEL_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns "17:05" for `clockFormat` 24 and "5:05 pm" for 12. */
export function formatClockTime(minuteOfDay, clockFormat) {
    const hours = Math.floor(minuteOfDay / 60);
    const minutes = String(minuteOfDay % 60).padStart(2, '0');
    if (clockFormat === 24) return `${hours}:${minutes}`;
    return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'am' : 'pm'}`;
}

/** Formats a 'YYYY-MM-DD' `date` with a date-fns `pattern`. */
export function formatDate(date, pattern = 'EEEE, d MMMM') {
    return format(parseISO(date), pattern);
}

/** Returns "Yesterday", "Today" or "Tomorrow", and any other `date` in `pattern`. */
export function formatRelativeDate(date, today, pattern) {
    return LABEL_BY_DAY_OFFSET[countDaysBetween(today, date)] ?? formatDate(date, pattern);
}

export function formatElapsedTime(elapsedMs) {
    if (elapsedMs < MINUTE_MS) return 'just now';
    if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
    if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
    return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}
