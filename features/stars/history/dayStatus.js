/** Returns 'complete', 'excused', 'missed' or 'empty' for a closed date. */
export function getDayStatus({ complete, excused, tasks_due }) {
    if (complete) return 'complete';
    if (excused) return 'excused';
    return tasks_due > 0 ? 'missed' : 'empty';
}

export function formatDayStatus(day) {
    const labelByStatus = {
        complete: 'All done',
        excused: 'Rest day',
        missed: `${day.tasks_done} of ${day.tasks_due} done`,
        empty: 'Nothing was due',
    };
    return labelByStatus[getDayStatus(day)];
}
