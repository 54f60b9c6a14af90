import scheduleCases from '../test/scheduleCases.json';
import { findNextDueBlock, getBlockAt, getDueTasks, isExcused } from './schedule';

const MONDAY = '2027-01-11';

function buildRoutine(id, fields = {}) {
    const defaults = { member_id: 'mira', days: 127, block: 'morning', active: true, recurrence: 'weekly' };
    return { id, ...defaults, tasks: [{ id: `${id}-task`, starts_on: null }], ...fields };
}

function buildSnapshot(routines, excusedPeriods = []) {
    return { routines, excused_periods: excusedPeriods };
}

test.each(scheduleCases)('$name', ({ routine, starts_on, excused_periods, due_dates, not_due_dates }) => {
    const snapshot = buildSnapshot(
        [buildRoutine('routine', { ...routine, tasks: [{ id: 'task', starts_on }] })],
        excused_periods.map((period) => ({ ...period, member_ids: ['mira'] })),
    );

    const dueDates = [...due_dates, ...not_due_dates].filter((date) => getDueTasks(snapshot, 'mira', date).length > 0);

    expect(dueDates).toEqual(due_dates);
});

test.each([
    [0, 'morning'],
    [719, 'morning'],
    [720, 'afternoon'],
    [1019, 'afternoon'],
    [1020, 'evening'],
    [1439, 'evening'],
])('minute %i is in the %s block', (minuteOfDay, expectedBlock) => {
    expect(getBlockAt(minuteOfDay)).toBe(expectedBlock);
});

test("due tasks are the member's own, in block order", () => {
    const snapshot = buildSnapshot([
        buildRoutine('bedtime', { block: 'evening' }),
        buildRoutine('sibling', { member_id: 'leo' }),
        buildRoutine('school'),
    ]);

    expect(getDueTasks(snapshot, 'mira', MONDAY)).toMatchObject([
        { routine_id: 'school', block: 'morning' },
        { routine_id: 'bedtime', block: 'evening' },
    ]);
});

test('an excused period applies only to its members', () => {
    const snapshot = buildSnapshot([], [{ member_ids: ['leo'], first_date: MONDAY, last_date: MONDAY }]);

    expect([isExcused(snapshot, 'leo', MONDAY), isExcused(snapshot, 'mira', MONDAY)]).toEqual([true, false]);
});

describe('findNextDueBlock', () => {
    const snapshot = buildSnapshot([buildRoutine('school'), buildRoutine('bedtime', { block: 'evening' })]);

    test('skips empty blocks of the same date', () => {
        expect(findNextDueBlock(snapshot, 'mira', MONDAY, 'morning')).toMatchObject({ date: MONDAY, block: 'evening' });
    });

    test("continues with the next date and returns only that block's tasks", () => {
        expect(findNextDueBlock(snapshot, 'mira', MONDAY, 'evening')).toMatchObject({
            date: '2027-01-12',
            tasks: [{ id: 'school-task' }],
        });
    });

    test('reaches the next occurrence of a biweekly routine', () => {
        const routine = buildRoutine('bins', { days: 1, recurrence: 'biweekly', anchor_date: MONDAY });

        expect(findNextDueBlock(buildSnapshot([routine]), 'mira', MONDAY, 'morning').date).toBe('2027-01-25');
    });

    test('returns null for a member with no routines', () => {
        expect(findNextDueBlock(snapshot, 'leo', MONDAY, 'morning')).toBeNull();
    });
});
