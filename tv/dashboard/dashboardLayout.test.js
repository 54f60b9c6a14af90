import { getVisibleRange } from '../components/visibleRange';
import { CONTENT_HEIGHT, getDashboardLayout } from './dashboardLayout';

test.each([
    [1, 0, false],
    [3, 2, false],
    [4, 0, false],
    [4, 1, true],
    [5, 0, true],
])(
    '%i full and %i narrow columns need a row for the scroll hint: %s',
    (fullColumnCount, narrowColumnCount, isScrolling) => {
        const { columnHeight } = getDashboardLayout({ fullColumnCount, narrowColumnCount });
        expect(columnHeight < CONTENT_HEIGHT).toBe(isScrolling);
    },
);

test.each([
    ['stays put while the anchor is in view', 3, 2, { firstIndex: 2, lastIndex: 4 }],
    ['scrolls forward only as far as the anchor needs', 5, 0, { firstIndex: 3, lastIndex: 5 }],
    ['scrolls back only as far as the anchor needs', 1, 4, { firstIndex: 1, lastIndex: 3 }],
    ['leaves no room unused at the end', 7, 7, { firstIndex: 5, lastIndex: 7 }],
])('the visible range %s', (_, anchorIndex, preferredFirstIndex, expectedRange) => {
    const list = { sizes: Array(8).fill(100), viewportSize: 350 };
    expect(getVisibleRange({ ...list, anchorIndex, preferredFirstIndex })).toEqual(expectedRange);
});
