import { GRAY, NAVY, WHITE } from '../../styles/palette';

/** Sizes in CSS pixels. */
export interface DugoutLayout {
    readonly rowCount: number;
    readonly rowHeight: number;
    readonly fontSize: number;
    readonly gridWidth: number;
    /** A compact entry omits the batting line and the samples in its grid. */
    readonly isCompact: boolean;
}

const COLUMN_COUNT = 2;
/** With the heading and the footer this stays under 900 pixels, a margin against print engines that scale the page. */
const TABLE_HEIGHT = 810;
const MAX_ROW_HEIGHT = 162;
const MAX_FONT_SIZE = 12;
const FONT_SIZES_BY_ROW_COUNT: Record<number, number> = { 6: 11, 7: 11, 8: 11, 9: 10, 10: 10 };
const MAX_COMPACT_GRID_WIDTH = 84;
const MIN_SPACIOUS_ROW_HEIGHT = 130;

export function computeDugoutLayout(hitterCount: number): DugoutLayout {
    const rowCount = Math.ceil(hitterCount / COLUMN_COUNT);
    const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(TABLE_HEIGHT / rowCount));
    const isCompact = rowHeight < MIN_SPACIOUS_ROW_HEIGHT;
    return {
        rowCount,
        rowHeight,
        fontSize: FONT_SIZES_BY_ROW_COUNT[rowCount] ?? MAX_FONT_SIZE,
        // The remainder of the row holds its padding, the grid's legend and, in a spacious entry, the name.
        gridWidth: isCompact ? Math.min(MAX_COMPACT_GRID_WIDTH, rowHeight - 18) : rowHeight - 43,
        isCompact,
    };
}

/** Every box has a fixed height and clamps its text, so that no name or note can push the card onto a second page. */
export function formatDugoutStyles({ rowCount, rowHeight, fontSize, isCompact }: DugoutLayout): string {
    const lineHeight = fontSize + 2;
    const padding = isCompact ? 2 : 6;
    // The name, two lines of tendency and the two calls, and the batting line of a spacious entry.
    const fixedHeight = isCompact ? 5 * lineHeight + 2 : 6 * lineHeight + 18;
    const noteLineCount = Math.floor((rowHeight - 2 * padding - fixedHeight) / lineHeight);
    return `
header > div { min-width: 0; }
h1, header p, .single-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.lineup { display: grid; grid-auto-flow: column; grid-template: repeat(${rowCount}, ${rowHeight}px) / repeat(${COLUMN_COUNT}, minmax(0, 1fr)); column-gap: 14px; }
.hitter { display: grid; grid-template: '${isCompact ? 'grid' : 'name'} name' auto 'grid facts' minmax(0, 1fr) / auto minmax(0, 1fr); gap: ${isCompact ? 0 : 4}px 8px; padding: ${padding}px 0; overflow: hidden; border-bottom: 1px solid ${GRAY[400]}; font-size: ${fontSize}px; line-height: ${lineHeight}px; }
.hitter .heat-grid { grid-area: grid; align-self: center; }
.hitter text { font-size: ${isCompact ? 19 : 14}px; }
.hitter text + text { font-size: 10px; }
.hitter .heat-legend { font-size: 8px; line-height: 10px; }
.hitter .heat-legend .muted { display: ${isCompact ? 'none' : 'inline'}; }
.facts { grid-area: facts; display: flex; flex-direction: column; gap: ${isCompact ? 0 : 2}px; }
.facts > * { flex: none; }
.hitter h3 { grid-area: name; display: flex; gap: 4px; font-size: ${isCompact ? fontSize : 12.5}px; line-height: ${lineHeight + 2}px; }
.slot, .side { flex: none; min-width: 17px; padding: 0 3px; border-radius: 3px; text-align: center; }
.slot { background: ${NAVY[700]}; color: ${WHITE}; }
.side { margin-left: auto; background: ${GRAY[200]}; }
.tendency, .note { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
.tendency { -webkit-line-clamp: 2; text-wrap: balance; }
.note { -webkit-line-clamp: ${noteLineCount}; font-style: italic; }
.calls { margin-top: auto; padding: ${isCompact ? 0 : 3}px 4px; border-radius: 3px; background: ${NAVY[50]}; }
.calls span { display: inline-block; width: 5em; }
footer { margin-top: 4px; font-size: 9px; }
`;
}
