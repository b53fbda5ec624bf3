import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import type { Pitch, Side, Zone } from '../model';
import type { Rate } from '../rate';
import { computeCommandRate } from '../statistics';
import { getZoneAtPoint, GRID_UNIT_COUNT, REFERENCE_ORIENTATION } from '../zoneGeometry';
import { isChaseZone } from '../zones';

/** A diagonal miss has both components. */
export interface MissDirection {
    readonly horizontal: 'arm side' | 'glove side' | null;
    readonly vertical: 'up' | 'down' | null;
}

export interface Miss extends MissDirection {
    /** Whether the pitch landed in a cell that touches the target, by an edge or a corner. */
    readonly isNear: boolean;
}

interface Handedness {
    readonly throws: Side;
    readonly batterSide: Side;
}

const SAMPLE_SPACING = 0.5;
const SAMPLE_COORDINATES = range(SAMPLE_SPACING / 2, GRID_UNIT_COUNT, SAMPLE_SPACING);

/** Points that cover each zone, with the inside of the plate at low `x`. */
const ZONE_POINTS = groupBy(
    SAMPLE_COORDINATES.flatMap((x) => SAMPLE_COORDINATES.map((y) => ({ x, y }))),
    (point) => getZoneAtPoint(point, REFERENCE_ORIENTATION)
);

/** tan(22.5°): a smaller ratio of the minor axis to the major axis falls outside the diagonal sectors. */
const MIN_AXIS_RATIO = Math.tan(Math.PI / 8);

/** The direction follows the shortest paths between the two zones, since an L-shaped zone has no useful centre. */
const measureMiss = memoize(
    (intendedZone: Zone, zone: Zone) => {
        const offsets = (ZONE_POINTS[intendedZone] ?? []).flatMap((start) =>
            (ZONE_POINTS[zone] ?? []).map((end) => ({ x: end.x - start.x, y: end.y - start.y }))
        );
        const minSquaredDistance = Math.min(...offsets.map(({ x, y }) => x * x + y * y));
        const shortestOffsets = offsets.filter(({ x, y }) => x * x + y * y === minSquaredDistance);
        const x = sumBy(shortestOffsets, 'x');
        const y = sumBy(shortestOffsets, 'y');
        return {
            x: Math.abs(x) > Math.abs(y) * MIN_AXIS_RATIO ? x : 0,
            y: Math.abs(y) > Math.abs(x) * MIN_AXIS_RATIO ? y : 0,
            // Two chase zones touch, but their targets are a whole strike zone apart.
            isNear: minSquaredDistance <= 2 * SAMPLE_SPACING ** 2 && !(isChaseZone(intendedZone) && isChaseZone(zone)),
        };
    },
    (intendedZone, zone) => `${intendedZone}/${zone}`
);

type Location = Pick<Pitch, 'zone' | 'intendedZone'>;

function measurePitchMiss({ zone, intendedZone }: Location): ReturnType<typeof measureMiss> | null {
    return zone === null || intendedZone === null || zone === intendedZone ? null : measureMiss(intendedZone, zone);
}

/** Returns null for a pitch that hit its target, had none, or was not seen. Arm side is inside to a hitter of his own hand. */
export function classifyMiss(pitch: Location, { throws, batterSide }: Handedness): Miss | null {
    const miss = measurePitchMiss(pitch);
    if (!miss) return null;
    const horizontal = miss.x < 0 === (throws === batterSide) ? 'arm side' : 'glove side';
    const vertical = miss.y < 0 ? 'up' : 'down';
    return { horizontal: miss.x === 0 ? null : horizontal, vertical: miss.y === 0 ? null : vertical, isNear: miss.isNear };
}

/** Near misses over the pitches that command % counts. */
export function computeNearMissRate(pitches: readonly Pitch[]): Rate {
    return { count: pitches.filter((pitch) => measurePitchMiss(pitch)?.isNear).length, total: computeCommandRate(pitches).total };
}

/** Formats "up", "arm side" or "up and arm side". */
export function formatMissDirection({ vertical, horizontal }: MissDirection): string {
    return [vertical, horizontal].filter(Boolean).join(' and ');
}
