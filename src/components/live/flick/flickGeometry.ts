import { ENTRY_RESULTS, type EntryResult } from '../../../domain/labels';
import type { Point } from '../../../domain/zoneGeometry';

export const FLICK_TARGET_SIZE = 56;
const RING_RADIUS = 62;
/** A release nearer than this to the touch origin is a tap, and one beyond `MAX_DISTANCE` is abandoned. */
const MIN_DISTANCE = RING_RADIUS - FLICK_TARGET_SIZE / 2;
const MAX_DISTANCE = RING_RADIUS * 2.2;

const SECTOR_ANGLE = (2 * Math.PI) / ENTRY_RESULTS.length;
/** Ball is at the upper left and the order is clockwise, which leaves the rare hit batter under the thumb. */
const FIRST_TARGET_ANGLE = (-5 * Math.PI) / 6;

/** Returns the centre of the target for `result`, relative to the touch origin. */
export function getFlickTargetOffset(result: EntryResult): Point {
    const angle = FIRST_TARGET_ANGLE + ENTRY_RESULTS.indexOf(result) * SECTOR_ANGLE;
    return { x: Math.cos(angle) * RING_RADIUS, y: Math.sin(angle) * RING_RADIUS };
}

/** Returns the result in the direction of a finger at this offset from the touch origin. */
export function findFlickResult({ x, y }: Point): EntryResult | null {
    const distance = Math.hypot(x, y);
    if (distance < MIN_DISTANCE || distance > MAX_DISTANCE) return null;
    return ENTRY_RESULTS.at(Math.round((Math.atan2(y, x) - FIRST_TARGET_ANGLE) / SECTOR_ANGLE) % ENTRY_RESULTS.length) ?? null;
}
