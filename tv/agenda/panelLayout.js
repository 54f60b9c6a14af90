// The panel does not scroll, so it shows as many rows as its height holds. Lengths are on the 1920x1080 canvas.
export const TODAY_ROW_HEIGHT = 74;
export const LINE_HEIGHT = 36;

// What the padding, the divider and the four headings leave of the panel's height.
const ROWS_HEIGHT = 552;
// One event and the overflow count.
const MIN_BUSY_DAY_LINE_COUNT = 2;
// The picture that replaces an empty today.
export const EMPTY_TODAY_HEIGHT = 3 * TODAY_ROW_HEIGHT;

/** Keeps the next entry first, then those that have not finished, then the latest finished ones. */
function selectTodayEntries(entries, count) {
    const finished = entries.filter(({ status }) => status === 'finished');
    const unfinished = entries.filter(({ status }) => status !== 'finished');
    const byPriority = new Set([...entries.filter(({ countdown }) => countdown), ...unfinished, ...finished.reverse()]);
    const selected = [...byPriority].slice(0, count);
    return entries.filter((entry) => selected.includes(entry));
}

function fitToday({ date, entries }, maxHeight) {
    if (entries.length === 0) return { date, entries, overflowLabel: null, height: EMPTY_TODAY_HEIGHT };
    if (entries.length * TODAY_ROW_HEIGHT <= maxHeight) {
        return { date, entries, overflowLabel: null, height: entries.length * TODAY_ROW_HEIGHT };
    }

    const rowCount = Math.floor((maxHeight - LINE_HEIGHT) / TODAY_ROW_HEIGHT);
    const unfinishedCount = entries.filter(({ status }) => status !== 'finished').length;
    return {
        date,
        entries: selectTodayEntries(entries, rowCount),
        overflowLabel:
            unfinishedCount > rowCount ? `+${unfinishedCount - rowCount} more` : `${entries.length - rowCount} earlier`,
        height: rowCount * TODAY_ROW_HEIGHT + LINE_HEIGHT,
    };
}

function fitLaterDay({ date, entries }, lineCount) {
    if (entries.length <= lineCount) return { date, entries, overflowLabel: null };
    const shownCount = lineCount - 1;
    return { date, entries: entries.slice(0, shownCount), overflowLabel: `+${entries.length - shownCount} more` };
}

/** Cuts the agenda's days to the panel. Each later day keeps a line; spare lines go to the nearest day first. */
export function fitAgendaDays([todayAgenda, ...laterAgendas]) {
    const lineCounts = laterAgendas.map(({ entries }) => (entries.length > 1 ? MIN_BUSY_DAY_LINE_COUNT : 1));
    const todayMaxHeight = ROWS_HEIGHT - lineCounts.reduce((sum, count) => sum + count, 0) * LINE_HEIGHT;
    const today = fitToday(todayAgenda, todayMaxHeight);

    let spareLineCount = Math.floor((todayMaxHeight - today.height) / LINE_HEIGHT);
    const laterDays = laterAgendas.map((day, index) => {
        const extraLineCount = Math.min(spareLineCount, Math.max(0, day.entries.length - lineCounts[index]));
        spareLineCount -= extraLineCount;
        return fitLaterDay(day, lineCounts[index] + extraLineCount);
    });
    return { today, laterDays };
}
