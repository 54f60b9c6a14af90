import { addDaysToDate, countDaysBetween, getWeekdayIndex, toLocalTime } from './localTime';

const BERLIN_OFFSETS = [
    { starts_at: '2026-10-25T01:00:00Z', offset_minutes: 60 },
    { starts_at: '2027-03-28T01:00:00Z', offset_minutes: 120 },
];

test.each([
    ['2027-03-28T00:59:00Z', '2027-03-28', 1 * 60 + 59],
    ['2027-03-28T01:00:00Z', '2027-03-28', 3 * 60],
    ['2027-06-30T22:30:00Z', '2027-07-01', 30],
    ['2027-01-11T20:00:00-08:00', '2027-01-12', 5 * 60],
    ['2026-01-01T12:00:00Z', '2026-01-01', 13 * 60],
])('toLocalTime converts %s with the offset in force', (instant, date, minuteOfDay) => {
    expect(toLocalTime(instant, BERLIN_OFFSETS)).toEqual({ date, minuteOfDay });
});

test('addDaysToDate crosses a leap day', () => {
    expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier toDate', () => {
    expect(countDaysBetween('2027-03-29', '2027-03-27')).toBe(-2);
});

test('getWeekdayIndex starts the week on Monday', () => {
    expect(['2027-01-11', '2027-01-17'].map(getWeekdayIndex)).toEqual([0, 6]);
});
