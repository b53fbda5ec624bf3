import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import { COUNT_BUCKETS, getCountBucket, type CountBucket } from '../../src/domain/count';
import { PITCH_TYPES, ZONES, type PitchType, type Zone } from '../../src/domain/model';
import { isStrike } from '../../src/domain/pitches';
import { computeRate, smoothRate } from '../../src/domain/rate';
import type { LeagueAverages, Platoon } from '../../src/engine/league';
import { isWhiffOrWeakContact } from '../../src/engine/tallies';
import { fitAimValues } from './fitAimValues';
import type { StatcastPitch } from './StatcastPitch';
import { buildRecord, buildZoneTable, TYPE_FAMILIES } from './tables';

/** A charted high-school season has 60% strikes on fastballs and 54% on change-ups; MLB has 66% and 60%. */
const AMATEUR_STRIKE_RATE_SHIFT = -0.06;
/**
 * Whiffs plus outs in play per pitch, in that season over MLB: 0.85 overall and on fastballs, and 0.77 on change-ups. The
 * season's kinds of breaking ball disagree, so that factor is tuned to make about half of the first calls fastballs.
 */
const AMATEUR_WHIFF_OR_WEAK_FACTORS = { overall: 0.85, fastball: 0.85, breaking: 0.79, offSpeed: 0.77 };
/** The weight, in pitches, of a coarser estimate in a finer one. */
const SHRINKAGE_PITCH_COUNT = 100;

interface Cell {
    readonly bucket?: CountBucket;
    readonly platoon?: Platoon;
    readonly type: PitchType;
    readonly zone?: Zone | null;
}

/** Returns the rate of the group of `cell`, shrunk toward `prior`. */
type Estimator = (cell: Cell, prior: number) => number;

function createEstimator(
    pitches: readonly StatcastPitch[],
    isSuccess: (pitch: StatcastPitch) => boolean,
    getKey: (cell: Cell) => string
): Estimator {
    const groups = groupBy(pitches, (pitch) =>
        getKey({ bucket: getCountBucket(pitch), platoon: pitch.platoon, type: pitch.type, zone: pitch.zone })
    );
    const rates = mapValues(groups, (group) => computeRate(group, isSuccess));
    return (cell, prior) => smoothRate(rates[getKey(cell)] ?? { count: 0, total: 0 }, prior, SHRINKAGE_PITCH_COUNT);
}

function fitStrikeRates(pitches: readonly StatcastPitch[]): LeagueAverages['strikeRates'] {
    const isSuccess = ({ result }: StatcastPitch): boolean => isStrike(result);
    const overallRate = computeRate(pitches, isSuccess).count / pitches.length;
    const estimateByType = createEstimator(pitches, isSuccess, ({ type }) => type);
    const estimateByBucket = createEstimator(pitches, isSuccess, ({ bucket, type }) => `${bucket} ${type}`);
    return buildRecord(['overall', ...COUNT_BUCKETS], (bucket) =>
        buildRecord(PITCH_TYPES, (type) => {
            const typeRate = estimateByType({ type }, overallRate);
            const rate = bucket === 'overall' ? typeRate : estimateByBucket({ bucket, type }, typeRate);
            return round(rate + AMATEUR_STRIKE_RATE_SHIFT, 3);
        })
    );
}

function computeOdds(rate: number): number {
    return rate / (1 - rate);
}

function fitWhiffOrWeakRates(
    pitches: readonly StatcastPitch[]
): Pick<LeagueAverages, 'overallWhiffOrWeakRate' | 'whiffOrWeakRates'> {
    const isSuccess = (pitch: StatcastPitch): boolean => isWhiffOrWeakContact(pitch, pitch);
    const overallRate = computeRate(pitches, isSuccess).count / pitches.length;
    const estimateByZone = createEstimator(pitches, isSuccess, ({ type, zone }) => `${TYPE_FAMILIES[type]} ${zone}`);
    const estimateByBucket = createEstimator(
        pitches,
        isSuccess,
        ({ bucket, type, zone }) => `${bucket} ${TYPE_FAMILIES[type]} ${zone}`
    );
    const estimateByType = createEstimator(pitches, isSuccess, ({ platoon, type, zone }) => `${platoon} ${type} ${zone}`);
    const estimateByCell = createEstimator(
        pitches,
        isSuccess,
        ({ bucket, platoon, type, zone }) => `${bucket} ${platoon} ${type} ${zone}`
    );
    const estimateRate = (cell: Cell): number => {
        const zoneRate = estimateByZone(cell, overallRate);
        // The prior treats the bucket and the type as independent effects on the odds in that zone.
        const odds =
            (computeOdds(estimateByBucket(cell, zoneRate)) * computeOdds(estimateByType(cell, zoneRate))) / computeOdds(zoneRate);
        return round(AMATEUR_WHIFF_OR_WEAK_FACTORS[TYPE_FAMILIES[cell.type]] * estimateByCell(cell, odds / (1 + odds)), 3);
    };
    return {
        overallWhiffOrWeakRate: round(AMATEUR_WHIFF_OR_WEAK_FACTORS.overall * overallRate, 3),
        whiffOrWeakRates: buildRecord(COUNT_BUCKETS, (bucket) =>
            buildZoneTable((platoon, type) => ZONES.map((zone) => estimateRate({ bucket, platoon, type, zone })))
        ),
    };
}

/** Builds the engine's league table from MLB `pitches`, with the rates shifted to amateur levels. */
export function fitLeagueAverages(pitches: readonly StatcastPitch[]): LeagueAverages {
    return { strikeRates: fitStrikeRates(pitches), ...fitWhiffOrWeakRates(pitches), aimValues: fitAimValues(pitches) };
}
