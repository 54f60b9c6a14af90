/**
 * Focus on a screen of columns under one top control.
 *
 * @typedef {{ id: string, itemIds: string[], openTaskId: string | undefined }} FocusColumn
 * @typedef {{ columnId: string | undefined, itemId: string | null }} Focus `columnId` is kept while the top control has the
 * focus, so that Down returns to it.
 */

export const TOP_CONTROL_ID = 'top-control';

function enterColumn(column) {
    return { columnId: column.id, itemId: column.openTaskId ?? column.itemIds[0] };
}

/** Returns `focus` while its item exists. Otherwise returns the entry of its column, or the first open task. */
export function resolveFocus(columns, focus) {
    const column = columns.find(({ id }) => id === focus?.columnId);
    if (column?.itemIds.includes(focus.itemId)) return focus;

    const entryColumn = column ?? columns.find(({ openTaskId }) => openTaskId) ?? columns[0];
    if (!entryColumn || focus?.itemId === TOP_CONTROL_ID) return { columnId: entryColumn?.id, itemId: TOP_CONTROL_ID };
    return enterColumn(entryColumn);
}

/** Returns the focus after `key`, from a resolved `focus`. Left and Right enter a column at its first open task. */
export function moveFocus(columns, focus, key) {
    const columnIndex = columns.findIndex(({ id }) => id === focus.columnId);
    const column = columns[columnIndex];
    if (!column) return focus;
    if (focus.itemId === TOP_CONTROL_ID) return key === 'down' ? enterColumn(column) : focus;

    if (key === 'left' || key === 'right') {
        const nextColumn = columns[columnIndex + (key === 'left' ? -1 : 1)];
        return nextColumn ? enterColumn(nextColumn) : focus;
    }
    const itemIds = [TOP_CONTROL_ID, ...column.itemIds];
    const itemId = itemIds[itemIds.indexOf(focus.itemId) + (key === 'up' ? -1 : 1)];
    return itemId ? { columnId: column.id, itemId } : focus;
}
