import { moveFocus, resolveFocus, TOP_CONTROL_ID } from './focusGrid';

const COLUMNS = [
    { id: 'a', itemIds: ['avatar', 'a1'], openTaskId: undefined },
    { id: 'b', itemIds: ['avatar', 'b1', 'b2'], openTaskId: 'b2' },
];

test.each([
    ['a', 'a1', 'left'],
    ['a', 'a1', 'down'],
    ['b', 'b1', 'right'],
    ['b', TOP_CONTROL_ID, 'up'],
    ['b', TOP_CONTROL_ID, 'left'],
])('from %s/%s, %s has nowhere to go and keeps the focus', (columnId, itemId, key) => {
    expect(moveFocus(COLUMNS, { columnId, itemId }, key)).toEqual({ columnId, itemId });
});

test('Down from the top control returns to the open task of the column that it came from', () => {
    const topFocus = moveFocus(COLUMNS, { columnId: 'b', itemId: 'avatar' }, 'up');
    expect(moveFocus(COLUMNS, topFocus, 'down')).toEqual({ columnId: 'b', itemId: 'b2' });
});

test('the top control keeps the focus when its column is removed', () => {
    const focus = resolveFocus(COLUMNS, { columnId: 'removed', itemId: TOP_CONTROL_ID });
    expect(focus).toEqual({ columnId: 'b', itemId: TOP_CONTROL_ID });
});

test('without an open task the focus starts on the first avatar', () => {
    expect(resolveFocus([COLUMNS[0]], null)).toEqual({ columnId: 'a', itemId: 'avatar' });
});
