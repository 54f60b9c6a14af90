import { HINT_HEIGHT } from '../components/visibleRange';
import { CANVAS } from '../scale';

export const COLUMN_GAP = 20;
export const TOP_BAR_HEIGHT = 142;
export const CONTENT_HEIGHT = CANVAS.height - 2 * CANVAS.marginY - TOP_BAR_HEIGHT;
export const NARROW_COLUMN_WIDTH = 150;

const CONTENT_WIDTH = CANVAS.width - 2 * CANVAS.marginX;
const MIN_COLUMN_WIDTH = 322;
const MIN_REGULAR_COLUMN_WIDTH = 390;
const MIN_WIDE_COLUMN_WIDTH = 760;
// Widest first. The agenda takes the first width that leaves each full column `minColumnWidth`.
const AGENDA_WIDTHS = [
    { agendaWidth: 600, minColumnWidth: 900 },
    { agendaWidth: 500, minColumnWidth: 500 },
    { agendaWidth: 420, minColumnWidth: MIN_REGULAR_COLUMN_WIDTH },
    { agendaWidth: 360, minColumnWidth: -Infinity },
];

function getDensity(columnWidth) {
    if (columnWidth >= MIN_WIDE_COLUMN_WIDTH) return 'wide';
    return columnWidth >= MIN_REGULAR_COLUMN_WIDTH ? 'regular' : 'compact';
}

/** Divides the canvas between the agenda and the member columns. `viewportWidth` includes one gap after each column. */
export function getDashboardLayout({ fullColumnCount, narrowColumnCount }) {
    const narrowColumnsWidth = narrowColumnCount * (NARROW_COLUMN_WIDTH + COLUMN_GAP);
    const getFittingWidth = (agendaWidth) =>
        Math.floor((CONTENT_WIDTH - agendaWidth - narrowColumnsWidth) / Math.max(1, fullColumnCount)) - COLUMN_GAP;

    const { agendaWidth } = AGENDA_WIDTHS.find((size) => getFittingWidth(size.agendaWidth) >= size.minColumnWidth);
    const viewportWidth = CONTENT_WIDTH - agendaWidth;
    const columnWidth = Math.max(MIN_COLUMN_WIDTH, getFittingWidth(agendaWidth));
    const freeWidth = viewportWidth - narrowColumnsWidth - fullColumnCount * (columnWidth + COLUMN_GAP);

    return {
        agendaWidth,
        viewportWidth,
        columnWidth,
        columnHeight: freeWidth < 0 ? CONTENT_HEIGHT - HINT_HEIGHT : CONTENT_HEIGHT,
        density: getDensity(columnWidth),
        hasRoomForSetupHint: freeWidth >= MIN_WIDE_COLUMN_WIDTH / 2,
    };
}
