import sumBy from 'lodash/sumBy';
import type { Rate } from '../rate';
import { meetsTendencyThreshold } from './criteria';
import { computeFisherPValue } from './fisherTest';
import type { HitterBehavior, PitchTally } from './pitchTallies';
import { getTypicalRates } from './typicalRates';

const MIN_OCCURRENCE_COUNT = 2;
/** What the average hitter does at least this often is not one hitter's tendency. */
const MAX_TYPICAL_RATE = 0.6;

export interface Evidence {
    /** Per pitch, within the split. */
    readonly rate: Rate;
    /** Per pitch, over all of the hitter's pitches. */
    readonly overallRate: Rate;
    readonly pValue: number;
}

/** Returns null when `tallies` do not meet the tendency threshold. */
export type EvidenceTest = (tallies: readonly PitchTally[]) => Evidence | null;

function sumRate(tallies: readonly PitchTally[], behavior: HitterBehavior): Rate {
    let count = 0;
    let total = 0;
    for (const tally of tallies) {
        count += tally[behavior];
        total += tally.pitchCount;
    }
    return { count, total };
}

function countTypicalOccurrences(tallies: readonly PitchTally[], behavior: HitterBehavior): number {
    return sumBy(tallies, (tally) => getTypicalRates(tally)[behavior] * tally.pitchCount);
}

/**
 * Returns the test of one `behavior` on a subset of `allTallies`. The baseline is the higher of the hitter's overall rate and
 * the average hitter's rate on the same pitches, shifted by the odds ratio between the two hitters overall.
 */
export function createEvidenceTest(allTallies: readonly PitchTally[], behavior: HitterBehavior): EvidenceTest {
    const overallRate = sumRate(allTallies, behavior);
    const { count, total } = overallRate;
    const typicalCount = countTypicalOccurrences(allTallies, behavior);
    const oddsRatio = count / (total - count) / (typicalCount / (total - typicalCount));
    return (tallies) => {
        const rate = sumRate(tallies, behavior);
        if (rate.count < MIN_OCCURRENCE_COUNT || !meetsTendencyThreshold(rate, count / total)) return null;
        const typicalValue = countTypicalOccurrences(tallies, behavior) / rate.total;
        const expectedOdds = (oddsRatio * typicalValue) / (1 - typicalValue);
        const baseline = Math.max(count / total, expectedOdds / (1 + expectedOdds));
        if (typicalValue >= MAX_TYPICAL_RATE || !meetsTendencyThreshold(rate, baseline)) return null;
        return { rate, overallRate, pValue: computeFisherPValue(rate, { count: Math.round(baseline * total), total }) };
    };
}
