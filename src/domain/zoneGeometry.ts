import { ZONES, type Side, type Viewpoint, type Zone } from './model';
import { isChaseZone, mirrorZone } from './zones';

/** The grid is 5 by 5 units: a 3 by 3 strike zone inside a one-unit ring of four L-shaped chase zones. */
export const GRID_UNIT_COUNT = 5;

export interface Point {
    readonly x: number;
    readonly y: number;
}

export interface GridOrientation {
    readonly batterSide: Side;
    readonly viewpoint: Viewpoint;
}

/** A zone's position in grid units, measured from the top left. */
export interface ZoneCell {
    readonly zone: Zone;
    /** The unit square that holds the label: the whole cell of an inner zone, the corner of a chase zone. */
    readonly column: number;
    readonly row: number;
    readonly outline: readonly Point[];
}

/** The orientation in which zones are drawn in numeric order: the inside of the plate is at low `x`. */
export const REFERENCE_ORIENTATION: GridOrientation = { batterSide: 'R', viewpoint: 'catcher' };

export const VIEWPOINT_LABELS: Record<Viewpoint, string> = { pitcher: 'Pitcher’s view', catcher: 'Catcher’s view' };

const HALF_GRID = GRID_UNIT_COUNT / 2;
const UNIT_SQUARE: readonly Point[] = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
];
const TOP_LEFT_CHASE_OUTLINE: readonly Point[] = [
    { x: 0, y: 0 },
    { x: HALF_GRID, y: 0 },
    { x: HALF_GRID, y: 1 },
    { x: 1, y: 1 },
    { x: 1, y: HALF_GRID },
    { x: 0, y: HALF_GRID },
];

/** Whether the hitter, and so the inside of the plate, is drawn on the left. The catcher sees a right-hander there. */
export function isInsideOnLeft({ batterSide, viewpoint }: GridOrientation): boolean {
    return (batterSide === 'R') === (viewpoint === 'catcher');
}

export function getEdgeLabels(orientation: GridOrientation): { left: string; right: string } {
    return isInsideOnLeft(orientation) ? { left: 'In', right: 'Away' } : { left: 'Away', right: 'In' };
}

/** Maps a stored zone to its drawn cell. Entry grids, heat grids and PDFs all use this mapping. */
export function getZoneCell(zone: Zone, orientation: GridOrientation): ZoneCell {
    const position = isInsideOnLeft(orientation) ? zone : mirrorZone(zone);
    if (!isChaseZone(position)) {
        const column = 1 + ((position - 1) % 3);
        const row = 1 + Math.floor((position - 1) / 3);
        return { zone, column, row, outline: UNIT_SQUARE.map(({ x, y }) => ({ x: column + x, y: row + y })) };
    }
    const isRight = position % 2 === 1;
    const isLow = position >= 12;
    return {
        zone,
        column: isRight ? GRID_UNIT_COUNT - 1 : 0,
        row: isLow ? GRID_UNIT_COUNT - 1 : 0,
        outline: TOP_LEFT_CHASE_OUTLINE.map(({ x, y }) => ({
            x: isRight ? GRID_UNIT_COUNT - x : x,
            y: isLow ? GRID_UNIT_COUNT - y : y,
        })),
    };
}

export function listZoneCells(orientation: GridOrientation): ZoneCell[] {
    return ZONES.map((zone) => getZoneCell(zone, orientation));
}

/** The inverse of `getZoneCell`. A point beyond the grid belongs to the nearest chase zone. */
export function getZoneAtPoint({ x, y }: Point, orientation: GridOrientation): Zone {
    const isInner = x >= 1 && x < 4 && y >= 1 && y < 4;
    const position = (
        isInner ? Math.floor(y - 1) * 3 + Math.floor(x) : 10 + Number(x >= HALF_GRID) + 2 * Number(y >= HALF_GRID)
    ) as Zone;
    return isInsideOnLeft(orientation) ? position : mirrorZone(position);
}

/** Returns the `points` attribute of an SVG polygon for `cell`, with one grid unit scaled to the given size. */
export function formatOutlinePoints(cell: ZoneCell, unitWidth: number, unitHeight: number): string {
    return cell.outline.map(({ x, y }) => `${x * unitWidth},${y * unitHeight}`).join(' ');
}
