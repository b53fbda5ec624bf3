import sumBy from 'lodash/sumBy';
import type { Rate } from '../rate';
import { HITTER_BEHAVIORS, type HitterBehavior, type PitchTally } from './pitchTallies';
import { computeFisherPValue } from './significance';
import { listSplitSamples, measureSplitBreadth, MIN_TENDENCY_PITCH_COUNT, type Split, type SplitSample } from './splits';
import { getTypicalRates } from './typicalRates';

interface Evidence {
    /** Per pitch, within the split. */
    readonly rate: Rate;
    readonly pValue: number;
}

export interface Tendency extends Evidence {
    readonly behavior: HitterBehavior;
    readonly split: Split;
    /** Per pitch, over all of the hitter's pitches. */
    readonly overallRate: Rate;
    readonly isStrong: boolean;
}

interface Candidate extends Tendency {
    readonly tallies: readonly PitchTally[];
}

/** 15 points, less a tolerance for floating-point error at the boundary. */
const MIN_RATE_DIFFERENCE = 0.15 - 1e-9;
const MIN_OCCURRENCE_COUNT = 2;
/** What the average hitter does at least this often is not one hitter's tendency. */
const MAX_TYPICAL_RATE = 0.6;
/** Divided by the number of splits examined (Bonferroni). */
const STRONG_SIGNIFICANCE = 0.1;
/** The p-value at which one test, taken alone, is notable. */
export const NOTABLE_SIGNIFICANCE = 0.02;

/** Every hitter takes pitches off the plate, and protects the zone with two strikes. */
function isReportable(behavior: HitterBehavior, { location, countClass }: Split): boolean {
    return location?.isOffPlate ? behavior !== 'take' : behavior !== 'swing' || countClass !== 'twoStrikes';
}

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

type EvidenceTest = (tallies: readonly PitchTally[]) => Evidence | null;

/**
 * Returns the test of one `behavior` on a subset of `allTallies`. The baseline is the higher of the hitter's overall rate and
 * the average hitter's rate on the same pitches, shifted by the odds ratio between the two hitters overall.
 */
function createEvidenceTest(allTallies: readonly PitchTally[], behavior: HitterBehavior, overall: Rate): EvidenceTest {
    const overallValue = overall.count / overall.total;
    const typicalCount = countTypicalOccurrences(allTallies, behavior);
    const oddsRatio = overall.count / (overall.total - overall.count) / (typicalCount / (overall.total - typicalCount));
    return (tallies) => {
        const rate = sumRate(tallies, behavior);
        if (rate.total < MIN_TENDENCY_PITCH_COUNT || rate.count < MIN_OCCURRENCE_COUNT) return null;
        const value = rate.count / rate.total;
        if (value - overallValue < MIN_RATE_DIFFERENCE) return null;
        const typicalValue = countTypicalOccurrences(tallies, behavior) / rate.total;
        const expectedOdds = (oddsRatio * typicalValue) / (1 - typicalValue);
        const baseline = Math.max(overallValue, expectedOdds / (1 + expectedOdds));
        if (typicalValue >= MAX_TYPICAL_RATE || value - baseline < MIN_RATE_DIFFERENCE) return null;
        return { rate, pValue: computeFisherPValue(rate, { count: Math.round(baseline * overall.total), total: overall.total }) };
    };
}

/**
 * Keeps the most specific of overlapping `candidates`. A broader one stays only when its other pitches are notable by
 * themselves, or when it is strong and nothing strong was kept within it.
 */
function collapseOverlaps(candidates: readonly Candidate[], testEvidence: EvidenceTest): Candidate[] {
    const kept: Candidate[] = [];
    const coveredTallies = new Set<PitchTally>();
    const strongTallies = new Set<PitchTally>();
    const sortedCandidates = [...candidates].sort(
        (first, second) => measureSplitBreadth(first.split) - measureSplitBreadth(second.split) || first.pValue - second.pValue
    );
    for (const candidate of sortedCandidates) {
        const remainder = candidate.tallies.filter((tally) => !coveredTallies.has(tally));
        const addsEvidence =
            remainder.length === candidate.tallies.length ||
            (candidate.isStrong && !candidate.tallies.some((tally) => strongTallies.has(tally))) ||
            (testEvidence(remainder)?.pValue ?? 1) <= NOTABLE_SIGNIFICANCE;
        if (!addsEvidence) continue;
        kept.push(candidate);
        for (const tally of candidate.tallies) {
            coveredTallies.add(tally);
            if (candidate.isStrong) strongTallies.add(tally);
        }
    }
    return kept;
}

function findBehaviorTendencies(
    allTallies: readonly PitchTally[],
    samples: readonly SplitSample[],
    behavior: HitterBehavior
): Candidate[] {
    const overallRate = sumRate(allTallies, behavior);
    const testEvidence = createEvidenceTest(allTallies, behavior, overallRate);
    const candidates: Candidate[] = [];
    for (const { split, tallies } of samples) {
        const evidence = isReportable(behavior, split) ? testEvidence(tallies) : null;
        if (!evidence) continue;
        const isStrong = evidence.pValue * samples.length <= STRONG_SIGNIFICANCE && evidence.pValue <= NOTABLE_SIGNIFICANCE;
        candidates.push({ ...evidence, behavior, split, overallRate, isStrong, tallies });
    }
    return collapseOverlaps(candidates, testEvidence);
}

/** A whiff is a kind of swing: a swing tendency adds nothing when a stronger whiff tendency covers most of its swings. */
function isImpliedByWhiffs(candidate: Candidate, candidates: readonly Candidate[]): boolean {
    if (candidate.behavior !== 'swing') return false;
    const whiffTallies = new Set(
        candidates.flatMap(({ behavior, pValue, tallies }) => (behavior === 'whiff' && pValue <= candidate.pValue ? tallies : []))
    );
    return sumBy(candidate.tallies, (tally) => (whiffTallies.has(tally) ? tally.swing : 0)) * 2 > candidate.rate.count;
}

/** Finds one hitter's tendencies, strongest first. docs/tendencies.md describes the method. */
export function findTendencies(tallies: readonly PitchTally[]): Tendency[] {
    const samples = listSplitSamples(tallies, sumBy(tallies, 'pitchCount'));
    const candidates = HITTER_BEHAVIORS.flatMap((behavior) => findBehaviorTendencies(tallies, samples, behavior));
    return candidates
        .filter((candidate) => !isImpliedByWhiffs(candidate, candidates))
        .map(({ tallies: _tallies, ...tendency }) => tendency)
        .sort((first, second) => first.pValue - second.pValue);
}
