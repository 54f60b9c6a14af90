// A set of weekdays is a bitmask: Monday is 1 and Sunday is 64.

import { addDaysToDate, getWeekdayIndex } from './localTime';

export function getWeekdayBit(date) {
    return 1 << getWeekdayIndex(date);
}

export function hasWeekday(days, weekdayIndex) {
    return (days & (1 << weekdayIndex)) !== 0;
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date) {
    return addDaysToDate(date, -getWeekdayIndex(date));
}
