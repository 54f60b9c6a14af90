import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { formatClockTime, formatElapsedTime, formatRelativeDate } from './formatTime';

test.each([
    [17 * 60, 24, '17:00'],
    [17 * 60, 12, '5:00 pm'],
    [5, 12, '12:05 am'],
    [12 * 60, 12, '12:00 pm'],
])('formatClockTime(%i, %i) is %s', (minuteOfDay, clockFormat, expected) => {
    expect(formatClockTime(minuteOfDay, clockFormat)).toBe(expected);
});

test.each([
    ['2027-01-11', 'Yesterday'],
    ['2027-01-13', 'Tomorrow'],
    ['2027-01-14', 'Thursday, 14 January'],
])('formatRelativeDate(%s) on 12 January is %s', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});

test.each([
    [-MINUTE_MS, 'just now'],
    [59 * MINUTE_MS, '59 min ago'],
    [2.5 * HOUR_MS, '2 h ago'],
    [DAY_MS, '1 day ago'],
])('formatElapsedTime(%i) is %s', (elapsedMs, expected) => {
    expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
