import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import { COUNTS, formatCount } from '../../src/domain/count';
import { ZONES, type Zone } from '../../src/domain/model';
import { getZoneCell, REFERENCE_ORIENTATION } from '../../src/domain/zoneGeometry';
import { isChaseZone } from '../../src/domain/zones';
import type { LeagueAverages } from '../../src/engine/league';
import { CELL_COUNT, computeMissDistribution } from './locationGrid';
import { fitResultModel, getResultClass, RESULT_CLASSES } from './resultModel';
import { ZONE_HEIGHT, ZONE_WIDTH, type StatcastPitch, type PlateLocation } from './StatcastPitch';
import { buildZoneTable } from './tables';

// Lengths are in feet.
const MISS_DEVIATION = 8 / 12;
const CHASE_TARGET_X = 0.75;
const CHASE_TARGET_Z = ZONE_HEIGHT / 2 + 0.15;

function getTarget(zone: Zone): PlateLocation {
    const { column, row } = getZoneCell(zone, REFERENCE_ORIENTATION);
    const [xSign, zSign] = [Math.sign(column - 2), Math.sign(2 - row)];
    if (isChaseZone(zone)) return { x: xSign * CHASE_TARGET_X, z: zSign * CHASE_TARGET_Z };
    return { x: (xSign * ZONE_WIDTH) / 3, z: (zSign * ZONE_HEIGHT) / 3 };
}

function computeMeanRunValue(pitches: readonly StatcastPitch[] = []): number {
    return pitches.length === 0 ? 0 : meanBy(pitches, 'runValue');
}

/** Estimates the runs saved per 100 pitches by aiming at each zone, against the average pitch in the same count. */
export function fitAimValues(pitches: readonly StatcastPitch[]): LeagueAverages['aimValues'] {
    if (!pitches.some(({ location, runValue }) => location && runValue !== null)) {
        throw new Error('No pitch has values for all of plate_x, plate_z, sz_top, sz_bot and delta_run_exp.');
    }
    const getProbabilities = fitResultModel(pitches);
    const missDistributions = ZONES.map((zone) => computeMissDistribution(getTarget(zone), MISS_DEVIATION));
    const pitchesByCount = groupBy(
        pitches.filter(({ runValue }) => runValue !== null),
        formatCount
    );
    const entries = COUNTS.map((count) => {
        const countPitches = pitchesByCount[formatCount(count)];
        const countRunValue = computeMeanRunValue(countPitches);
        const pitchesByClass = groupBy(countPitches, getResultClass);
        const classValues = RESULT_CLASSES.map((name) => 100 * (countRunValue - computeMeanRunValue(pitchesByClass[name])));
        const table = buildZoneTable((platoon, type) => {
            const probabilities = getProbabilities({ strikes: count.strikes, platoon, type });
            const cellValues = Float64Array.from({ length: CELL_COUNT }, (_, cellIndex) =>
                classValues.reduce((sum, value, classIndex) => sum + value * (probabilities[classIndex]?.[cellIndex] ?? 0), 0)
            );
            return missDistributions.map((weights) =>
                round(
                    weights.reduce((sum, weight, index) => sum + weight * (cellValues[index] ?? 0), 0),
                    2
                )
            );
        });
        return [formatCount(count), table] as const;
    });
    return Object.fromEntries(entries);
}
