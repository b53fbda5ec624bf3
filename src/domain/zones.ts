import type { Zone } from './model';

export const INNER_ZONES: readonly Zone[] = [1, 2, 3, 4, 5, 6, 7, 8, 9];
export const CHASE_ZONES: readonly Zone[] = [10, 11, 12, 13];

/** The direction alone: zones 9 and 13 are both "low-away". */
export const ZONE_DIRECTIONS: Record<Zone, string> = {
    1: 'high-in',
    2: 'high',
    3: 'high-away',
    4: 'in',
    5: 'middle',
    6: 'away',
    7: 'low-in',
    8: 'low',
    9: 'low-away',
    10: 'high-in',
    11: 'high-away',
    12: 'low-in',
    13: 'low-away',
};

const MIRRORED_ZONES: Record<Zone, Zone> = { 1: 3, 2: 2, 3: 1, 4: 6, 5: 5, 6: 4, 7: 9, 8: 8, 9: 7, 10: 11, 11: 10, 12: 13, 13: 12 };

export function isChaseZone(zone: Zone): boolean {
    return zone >= 10;
}

/** Swaps inside and away: the same physical location for a hitter on the other side of the plate. */
export function mirrorZone(zone: Zone): Zone {
    return MIRRORED_ZONES[zone];
}

export function formatZone(zone: Zone): string {
    return isChaseZone(zone) ? `${ZONE_DIRECTIONS[zone]} off the plate` : ZONE_DIRECTIONS[zone];
}

/** A label for tags and tiles, where `formatZone` is too long. */
export function formatShortZone(zone: Zone): string {
    return isChaseZone(zone) ? `${ZONE_DIRECTIONS[zone]} off` : ZONE_DIRECTIONS[zone];
}
