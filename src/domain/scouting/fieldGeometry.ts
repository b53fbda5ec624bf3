import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import round from 'lodash/round';
import type { FieldLocation } from '../model';
import type { Point } from '../zoneGeometry';
import type { OutcomeGroup } from './batting';

/** The drawing area of the field on screen and in PDFs, in SVG user units. */
export const FIELD_VIEW = { width: 300, height: 200 };

const HOME_PLATE: Point = { x: 150, y: 180 };
const FENCE_RADIUS = 158;
const MARKER_MARGIN = 6;

export interface FieldPosition {
    readonly code: string;
    readonly label: string;
    readonly location: FieldLocation;
}

export const FIELD_POSITIONS: readonly FieldPosition[] = [
    { code: 'P', label: 'pitcher', location: { x: 0, y: 0.2 } },
    { code: 'C', label: 'catcher', location: { x: 0, y: -0.07 } },
    { code: '1B', label: 'first base', location: { x: 0.25, y: 0.34 } },
    { code: '2B', label: 'second base', location: { x: 0.12, y: 0.44 } },
    { code: '3B', label: 'third base', location: { x: -0.25, y: 0.34 } },
    { code: 'SS', label: 'shortstop', location: { x: -0.12, y: 0.44 } },
    { code: 'LF', label: 'left field', location: { x: -0.39, y: 0.68 } },
    { code: 'CF', label: 'center field', location: { x: 0, y: 0.8 } },
    { code: 'RF', label: 'right field', location: { x: 0.39, y: 0.68 } },
];

/** Maps `location` into `FIELD_VIEW`. A location beyond the view is drawn at its edge. */
export function projectFieldLocation({ x, y }: FieldLocation): Point {
    return {
        x: round(clamp(HOME_PLATE.x + x * FENCE_RADIUS, MARKER_MARGIN, FIELD_VIEW.width - MARKER_MARGIN), 1),
        y: round(clamp(HOME_PLATE.y - y * FENCE_RADIUS, MARKER_MARGIN, FIELD_VIEW.height - MARKER_MARGIN), 1),
    };
}

/** The inverse of `projectFieldLocation`. The result passes `fieldLocationSchema` and never holds -0. */
export function getFieldLocationAtPoint({ x, y }: Point): FieldLocation {
    return {
        x: round((clamp(x, 0, FIELD_VIEW.width) - HOME_PLATE.x) / FENCE_RADIUS, 2) || 0,
        y: round((HOME_PLATE.y - clamp(y, 0, FIELD_VIEW.height)) / FENCE_RADIUS, 2) || 0,
    };
}

/** Returns the label of the position nearest to `location`: "left field". */
export function describeFieldLocation({ x, y }: FieldLocation): string {
    return minBy(FIELD_POSITIONS, ({ location }) => Math.hypot(location.x - x, location.y - y))?.label ?? '';
}

/** Returns the SVG path of fair territory up to `distance`, where the fence is at 1. */
function formatSectorPath(distance: number): string {
    const radius = distance * FENCE_RADIUS;
    const offset = round(radius * Math.SQRT1_2, 1);
    return `M${HOME_PLATE.x} ${HOME_PLATE.y}l${-offset} ${-offset}a${radius} ${radius} 0 0 1 ${2 * offset} 0Z`;
}

function formatDiamondPath({ x, y }: Point, radius: number): string {
    return `M${x} ${y - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}Z`;
}

const BASE_OFFSET = 0.2;
const BASE_LOCATIONS: readonly FieldLocation[] = [
    { x: 0, y: 0 },
    { x: BASE_OFFSET, y: BASE_OFFSET },
    { x: 0, y: 2 * BASE_OFFSET },
    { x: -BASE_OFFSET, y: BASE_OFFSET },
];

/** SVG path data, in drawing order. */
export const FIELD_PATHS = {
    outfield: formatSectorPath(1),
    infieldDirt: formatSectorPath(0.53),
    infieldGrass: formatDiamondPath(projectFieldLocation({ x: 0, y: BASE_OFFSET }), BASE_OFFSET * FENCE_RADIUS - 6),
    bases: BASE_LOCATIONS.map((location) => formatDiamondPath(projectFieldLocation(location), 3.5)).join(''),
};

/** A batted ball. `group` selects both shape and colour. */
export interface FieldMarker {
    readonly location: FieldLocation;
    readonly group: OutcomeGroup;
}

export const FIELD_MARKER_LEGEND: readonly { group: OutcomeGroup; label: string }[] = [
    { group: 'hit', label: 'Hit' },
    { group: 'out', label: 'Out' },
    { group: 'other', label: 'Error' },
];

/** Relative SVG path data from the centre of a marker: a disc, a cross and a triangle. */
const MARKER_SHAPES: Record<OutcomeGroup, string> = {
    hit: 'm-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z',
    out: 'm0 -2.2l2.8 -2.8l2.2 2.2l-2.8 2.8l2.8 2.8l-2.2 2.2l-2.8 -2.8l-2.8 2.8l-2.2 -2.2l2.8 -2.8l-2.8 -2.8l2.2 -2.2Z',
    other: 'm0 -5l5 9h-10Z',
};

export function formatMarkerPath(group: OutcomeGroup, { x, y }: Point): string {
    return `M${x} ${y}${MARKER_SHAPES[group]}`;
}
