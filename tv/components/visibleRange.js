/** The height of the line that counts a list's hidden items. */
export const HINT_HEIGHT = 40;

function findLastFittingIndex({ sizes, viewportSize, firstIndex }) {
    let lastIndex = firstIndex;
    let usedSize = sizes[firstIndex];
    while (lastIndex + 1 < sizes.length && usedSize + sizes[lastIndex + 1] <= viewportSize) {
        lastIndex += 1;
        usedSize += sizes[lastIndex];
    }
    return lastIndex;
}

function findFirstFittingIndex({ sizes, viewportSize, lastIndex }) {
    const reversedSizes = sizes.slice(0, lastIndex + 1).reverse();
    return lastIndex - findLastFittingIndex({ sizes: reversedSizes, viewportSize, firstIndex: 0 });
}

export function sumSizes(sizes) {
    return sizes.reduce((total, size) => total + size, 0);
}

/**
 * Returns the whole items that fit `viewportSize`, as `{ firstIndex, lastIndex }`. The range contains `anchorIndex`,
 * starts as near `preferredFirstIndex` as that allows, and leaves no room unused at the end of the list.
 */
export function getVisibleRange({ sizes, viewportSize, anchorIndex, preferredFirstIndex }) {
    const minFirstIndex = findFirstFittingIndex({ sizes, viewportSize, lastIndex: anchorIndex });
    const lastPageIndex = findFirstFittingIndex({ sizes, viewportSize, lastIndex: sizes.length - 1 });
    const firstIndex = Math.max(minFirstIndex, Math.min(preferredFirstIndex, anchorIndex, lastPageIndex));
    return { firstIndex, lastIndex: findLastFittingIndex({ sizes, viewportSize, firstIndex }) };
}
