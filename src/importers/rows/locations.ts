import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { ZONES, type FieldLocation, type LocationScheme, type Zone } from '../../domain/model';
import { getZoneAtPoint, GRID_UNIT_COUNT, REFERENCE_ORIENTATION } from '../../domain/zoneGeometry';
import { formatZone, mirrorZone } from '../../domain/zones';
import { parseInteger, toKey } from '../csv/cells';

/** The strike zone in feet, widened by the ball's radius. */
const ZONE_WIDTH = 1.66;
const ZONE_TOP = 3.5;
const ZONE_HEIGHT = 2;
const FENCE_DISTANCE_FEET = 400;
const GAMEDAY_HOME_PLATE = { x: 125.42, y: 198.27 };
const GAMEDAY_FEET_PER_PIXEL = 2.5;

const ZONES_BY_LABEL = new Map(ZONES.map((zone) => [toKey(formatZone(zone)), zone]));

/** The zone of one location for a hitter on each side of the plate. */
export interface SidedZone {
    readonly L: Zone;
    readonly R: Zone;
}

/** Rows share these objects. Element `n` is the location that is zone `n + 1` for a right-hander. */
const PHYSICAL_ZONES: readonly SidedZone[] = ZONES.map((zone) => ({ R: zone, L: mirrorZone(zone) }));
const RELATIVE_ZONES: readonly SidedZone[] = ZONES.map((zone) => ({ R: zone, L: zone }));

/** Locates a pitch `side` feet toward third base from the middle of the plate and `height` feet above the ground. */
export function locatePlateCrossing(side: number, height: number): SidedZone | null {
    const point = { x: GRID_UNIT_COUNT / 2 - (3 * side) / ZONE_WIDTH, y: 1 + (3 * (ZONE_TOP - height)) / ZONE_HEIGHT };
    return PHYSICAL_ZONES[getZoneAtPoint(point, REFERENCE_ORIENTATION) - 1] ?? null;
}

/** The units digit of `code` is a cell of a 3 by 3 grid in the catcher's view, and the tens digit is the ring. */
function locateAttackZone(code: number, isBall: boolean): SidedZone | null {
    const cell = code % 10;
    const ring = Math.floor(code / 10);
    if (cell === 0 || (ring > 0 && cell === 5)) return null;
    // The edge ring straddles the strike zone.
    if (ring === 0 || (ring === 1 && !isBall)) return PHYSICAL_ZONES[cell - 1] ?? null;
    const [insideZone, awayZone] = cell <= 3 ? ([10, 11] as const) : ([12, 13] as const);
    return { R: cell % 3 === 1 ? insideZone : awayZone, L: cell % 3 === 0 ? insideZone : awayZone };
}

/** `code` is 1 to 9 inside the strike zone and 11 to 14 outside it, numbered from the catcher's top left. */
function locateStatcastZone(code: number): SidedZone | null {
    return code === 10 ? null : (PHYSICAL_ZONES[code > 10 ? code - 2 : code - 1] ?? null);
}

function locateLabel(text: string): SidedZone | null {
    const label = toKey(text.replace(/\band\b/i, ''))
        .replace(/^up/, 'high')
        .replace(/^down/, 'low')
        .replace('inside', 'in')
        .replace(/out(side)?/, 'away')
        .replace(/^middle(?=.)|(high|low)middle/, '$1');
    const zone = ZONES_BY_LABEL.get(label);
    return zone ? { L: zone, R: zone } : null;
}

/** Reads a zone code under `scheme`, or words such as "low away". Returns null for anything else. */
export function parseLocation(text: string, scheme: LocationScheme, isBall: boolean): SidedZone | null {
    const code = parseInteger(text, 1, 39);
    if (code === null) return locateLabel(text);
    if (scheme === 'attackZone') return locateAttackZone(code, isBall);
    if (scheme === 'hitterRelative') return RELATIVE_ZONES[code - 1] ?? null;
    const zone = locateStatcastZone(code);
    return zone && scheme === 'pitcherView' ? { L: zone.R, R: zone.L } : zone;
}

function createFieldLocation(xFeet: number, yFeet: number): FieldLocation {
    // Adding 0 turns -0 into 0.
    return {
        x: round(clamp(xFeet / FENCE_DISTANCE_FEET, -1, 1), 3) + 0,
        y: round(clamp(yFeet / FENCE_DISTANCE_FEET, -0.2, 1.2), 3) + 0,
    };
}

export function locateHitByBearing(distanceFeet: number, bearingDegrees: number): FieldLocation {
    const radians = (bearingDegrees / 180) * Math.PI;
    const distance = clamp(distanceFeet, 0, 2 * FENCE_DISTANCE_FEET);
    return createFieldLocation(distance * Math.sin(radians), distance * Math.cos(radians));
}

export function locateGamedayHit(x: number, y: number): FieldLocation {
    return createFieldLocation(
        (x - GAMEDAY_HOME_PLATE.x) * GAMEDAY_FEET_PER_PIXEL,
        (GAMEDAY_HOME_PLATE.y - y) * GAMEDAY_FEET_PER_PIXEL
    );
}
