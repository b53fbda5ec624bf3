import { ZONES, type PitchType, type PracticeScenario, type Side, type Zone } from '../domain/model';
import type { PairLookup } from './league';
import { sortDescending } from './sorting';
import { createHitterCounter, createHitterTally, type HitterTally } from './tallies';

export type HitterProfile = Pick<PracticeScenario, 'hitterWeakZones' | 'hitterWeakTypes'>;

/** Meets the tendency threshold, so the pair becomes a candidate. */
const FULL_MATCH_SAMPLE = { ...createHitterCounter(), count: 7, total: 8 };
/** Raises a score, but is too small to add a candidate: a weak type does not make every zone a sensible target. */
const PARTIAL_MATCH_SAMPLE = { ...createHitterCounter(), count: 3, total: 4 };
/** The record against which a full match is compared. */
const OVERALL_SAMPLE = { ...createHitterCounter(), count: 20, total: 100 };

/**
 * Converts `profile` to hitter evidence over `types`. A weak zone fully matches each weak type or, when `types` has none, the
 * type with the best league value there. Any other pair with a weak zone or a weak type is a partial match.
 */
export function createProfileTally(
    { hitterWeakZones, hitterWeakTypes }: HitterProfile,
    types: readonly PitchType[],
    batterSide: Side,
    getAimValue: PairLookup
): HitterTally {
    const weakTypes = types.filter((type) => hitterWeakTypes.includes(type));
    const listMatchingTypes = (zone: Zone): PitchType[] =>
        weakTypes.length > 0 ? weakTypes : sortDescending(types, (type) => getAimValue(type, zone)).slice(0, 1);
    const tally = createHitterTally();
    tally.sides[batterSide] = { overall: OVERALL_SAMPLE, pairs: {} };
    for (const type of types) {
        for (const zone of weakTypes.includes(type) ? ZONES : hitterWeakZones) {
            const isFullMatch = hitterWeakZones.includes(zone) && listMatchingTypes(zone).includes(type);
            (tally.sides[batterSide].pairs[type] ??= {})[zone] = isFullMatch ? FULL_MATCH_SAMPLE : PARTIAL_MATCH_SAMPLE;
        }
    }
    return tally;
}
