// A routine's `days` is a bitmask: Monday is 1 and Sunday is 64.
import { WEEKDAY_NAMES } from '../../constants/weekdays';
import { hasWeekday } from '../../utils/weekdays';

export const EVERY_DAY_MASK = 0b1111111;
export const WEEKDAY_MASK = 0b0011111;
export const WEEKEND_MASK = 0b1100000;

const LABEL_BY_MASK = { [EVERY_DAY_MASK]: 'Every day', [WEEKDAY_MASK]: 'Weekdays', [WEEKEND_MASK]: 'Weekends' };

export function formatWeekdays(days) {
    const names = WEEKDAY_NAMES.filter((_, index) => hasWeekday(days, index));
    if (names.length === 1) return `${names[0]}s`;
    return LABEL_BY_MASK[days] ?? names.map((name) => name.slice(0, 3)).join(', ');
}
