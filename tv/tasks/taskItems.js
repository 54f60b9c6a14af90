export const BLOCK_DISPLAY = {
    morning: { label: 'Morning', icon: 'sunrise' },
    afternoon: { label: 'Afternoon', icon: 'sun' },
    evening: { label: 'Evening', icon: 'moon' },
};

export function filterItemsByBlock(items, block) {
    return items.filter((item) => item.task.block === block);
}

export function countDoneItems(items) {
    return items.filter((item) => item.completion).length;
}

export function isItemOpen(item) {
    return !item.completion && !item.isViewOnly;
}

export function formatProgress(items) {
    return `${countDoneItems(items)} of ${items.length} done`;
}
