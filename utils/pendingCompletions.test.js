import { applyPendingCompletions, getStarsEarned } from './pendingCompletions';

const DATE = '2027-01-11';
const SNAPSHOT = {
    members: [
        { id: 'mira', star_balance: 5 },
        { id: 'leo', star_balance: 1 },
    ],
    routines: [{ tasks: [{ id: 'teeth', stars: 2 }] }],
    completions: [],
};

function buildCompletionEntry(id, date = DATE) {
    return { type: 'complete', completion: { id, task_id: 'teeth', member_id: 'mira', local_date: date } };
}

function buildUndoEntry(completionId) {
    return { type: 'undo', completion_id: completionId, undone_at: '2027-01-11T08:01:00Z' };
}

function getBalance(snapshot) {
    return snapshot.members[0].star_balance;
}

test("a completion adds its task's stars to the balance", () => {
    expect(getBalance(applyPendingCompletions(SNAPSHOT, [buildCompletionEntry('a')]))).toBe(7);
});

test('other members keep their identity', () => {
    expect(applyPendingCompletions(SNAPSHOT, [buildCompletionEntry('a')]).members[1]).toBe(SNAPSHOT.members[1]);
});

test('a second completion of the same task and date is ignored', () => {
    const snapshot = applyPendingCompletions(SNAPSHOT, [buildCompletionEntry('a'), buildCompletionEntry('b')]);

    expect(snapshot.completions.map(({ id }) => id)).toEqual(['a']);
});

test('entries that the snapshot already holds change nothing', () => {
    const entries = [buildCompletionEntry('a'), buildUndoEntry('a'), buildCompletionEntry('b')];
    const confirmed = applyPendingCompletions(SNAPSHOT, entries);

    expect(applyPendingCompletions(confirmed, entries)).toBe(confirmed);
});

test('an undo subtracts the stars awarded, not the current value of the task', () => {
    const completed = applyPendingCompletions(SNAPSHOT, [buildCompletionEntry('a')]);
    const edited = { ...completed, routines: [{ tasks: [{ id: 'teeth', stars: 5 }] }] };

    expect(getBalance(applyPendingCompletions(edited, [buildUndoEntry('a')]))).toBe(5);
});

test('an undo of spent stars changes nothing', () => {
    const completed = applyPendingCompletions(SNAPSHOT, [buildCompletionEntry('a')]);
    const spent = { ...completed, members: [{ id: 'mira', star_balance: 1 }] };

    expect(applyPendingCompletions(spent, [buildUndoEntry('a')])).toBe(spent);
});

test('stars earned count only the active completions of that date', () => {
    const { completions } = applyPendingCompletions(SNAPSHOT, [
        buildCompletionEntry('yesterday', '2027-01-10'),
        buildCompletionEntry('a'),
        buildUndoEntry('a'),
        buildCompletionEntry('b'),
    ]);

    expect(getStarsEarned(completions, 'mira', DATE)).toBe(2);
});
