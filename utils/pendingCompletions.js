import { findActiveCompletion } from './schedule';

function addToStarBalance(members, memberId, delta) {
    return members.map((member) =>
        member.id === memberId ? { ...member, star_balance: member.star_balance + delta } : member,
    );
}

function findTask(snapshot, taskId) {
    return snapshot.routines.flatMap((routine) => routine.tasks).find((task) => task.id === taskId);
}

function applyCompletion(snapshot, { completion }) {
    const isDuplicate =
        snapshot.completions.some(({ id }) => id === completion.id) ||
        findActiveCompletion(snapshot.completions, completion.task_id, completion.local_date);
    if (isDuplicate) {
        return snapshot;
    }
    const starsAwarded = completion.stars_awarded ?? findTask(snapshot, completion.task_id)?.stars ?? 0;
    const pendingCompletion = {
        ...completion,
        stars_awarded: starsAwarded,
        undone: false,
        undone_at: null,
        undone_source: null,
    };
    return {
        ...snapshot,
        completions: [...snapshot.completions, pendingCompletion],
        members: addToStarBalance(snapshot.members, completion.member_id, starsAwarded),
    };
}

function applyUndo(snapshot, { completion_id, undone_at, undone_source = null }) {
    const target = snapshot.completions.find(({ id }) => id === completion_id);
    if (!target || target.undone || areStarsSpent(snapshot, target)) {
        return snapshot;
    }
    return {
        ...snapshot,
        completions: snapshot.completions.map((completion) =>
            completion === target ? { ...target, undone: true, undone_at, undone_source } : completion,
        ),
        members: addToStarBalance(snapshot.members, target.member_id, -target.stars_awarded),
    };
}

/** Whether undoing `completion` would make its member's balance negative, which the server refuses. */
export function areStarsSpent(snapshot, completion) {
    return snapshot.members.some(
        (member) => member.id === completion.member_id && member.star_balance < completion.stars_awarded,
    );
}

/**
 * Applies unconfirmed `entries` to `snapshot` in order, by the server's rules. An entry is
 * `{ type: 'complete', completion }` or `{ type: 'undo', completion_id, undone_at }`.
 * Entries that the snapshot already holds change nothing, and unaffected members keep their identity.
 */
export function applyPendingCompletions(snapshot, entries) {
    return entries.reduce(
        (current, entry) => (entry.type === 'complete' ? applyCompletion(current, entry) : applyUndo(current, entry)),
        snapshot,
    );
}

export function getStarsEarned(completions, memberId, date) {
    return completions
        .filter(
            (completion) => completion.member_id === memberId && completion.local_date === date && !completion.undone,
        )
        .reduce((total, completion) => total + completion.stars_awarded, 0);
}
