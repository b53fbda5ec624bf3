import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { createEvidenceTest, type Evidence, type EvidenceTest } from './evidence';
import { HITTER_BEHAVIORS, type HitterBehavior, type PitchTally } from './pitchTallies';
import { listSplitSamples, measureSplitBreadth, type Split, type SplitSample } from './splits';

export interface Tendency extends Evidence {
    readonly behavior: HitterBehavior;
    readonly split: Split;
    /** The pitches of `split`. */
    readonly tallies: readonly PitchTally[];
    readonly isStrong: boolean;
    /** The notable but weaker tendencies within `split` that this one replaced. */
    readonly parts: readonly Tendency[];
}

/** Both levels are divided by the number of splits examined (Bonferroni). */
const STRONG_LEVEL = 0.1;
const EARLY_READ_LEVEL = 2;
const MAX_EARLY_READ_P_VALUE = 0.15;
/** A tendency with at most this p-value is shown, however many splits were examined. */
const NOTABLE_P_VALUE = 0.02;
const MIN_LEADING_COUNT = 3;

function isNotable(evidence: Evidence | null): boolean {
    return evidence !== null && evidence.pValue <= NOTABLE_P_VALUE;
}

/** Every hitter takes pitches off the plate, and protects the zone with two strikes. */
function isReportable(behavior: HitterBehavior, { location, countClass }: Split): boolean {
    return location?.isOffPlate ? behavior !== 'take' : behavior !== 'swing' || countClass !== 'twoStrikes';
}

/** A count or side is named only when the evidence is no stronger without it. */
function isQualifierSupported({ unqualifiedSample }: SplitSample, pValue: number, testEvidence: EvidenceTest): boolean {
    if (!unqualifiedSample) return true;
    const unqualifiedPValue = testEvidence(unqualifiedSample.tallies)?.pValue ?? 1;
    return pValue <= unqualifiedPValue && isQualifierSupported(unqualifiedSample, pValue, testEvidence);
}

/**
 * Keeps the most specific of overlapping `candidates`. A broader one stays only when its other pitches are notable by
 * themselves, or when it is strong and overlaps nothing strong; it then replaces the weaker ones within it.
 */
function collapseOverlaps(candidates: readonly Tendency[], testEvidence: EvidenceTest): Tendency[] {
    let tendencies: Tendency[] = [];
    const coveredTallies = new Set<PitchTally>();
    const strongTallies = new Set<PitchTally>();
    for (const candidate of sortBy(candidates, [({ split }) => measureSplitBreadth(split), 'pValue'])) {
        const { tallies, isStrong } = candidate;
        const remainder = tallies.filter((tally) => !coveredTallies.has(tally));
        const addsEvidence =
            remainder.length === tallies.length ||
            (isStrong && !tallies.some((tally) => strongTallies.has(tally))) ||
            isNotable(testEvidence(remainder));
        if (!addsEvidence) continue;
        const [replaced, others] = partition(
            tendencies,
            (tendency) => tendency.pValue >= candidate.pValue && tendency.tallies.every((tally) => tallies.includes(tally))
        );
        const parts = replaced.flatMap((tendency) => (tendency.parts.length > 0 ? tendency.parts : [tendency])).filter(isNotable);
        tendencies = [...others, { ...candidate, parts }];
        for (const tally of tallies) {
            coveredTallies.add(tally);
            if (isStrong) strongTallies.add(tally);
        }
    }
    return tendencies;
}

function findBehaviorTendencies(
    allTallies: readonly PitchTally[],
    samples: readonly SplitSample[],
    behavior: HitterBehavior
): Tendency[] {
    const testEvidence = createEvidenceTest(allTallies, behavior);
    const maxPValue = clamp(EARLY_READ_LEVEL / samples.length, NOTABLE_P_VALUE, MAX_EARLY_READ_P_VALUE);
    const maxStrongPValue = Math.min(STRONG_LEVEL / samples.length, NOTABLE_P_VALUE);
    const candidates: Tendency[] = [];
    for (const sample of samples) {
        const { split, tallies } = sample;
        const evidence = isReportable(behavior, split) ? testEvidence(tallies) : null;
        if (!evidence || evidence.pValue > maxPValue || !isQualifierSupported(sample, evidence.pValue, testEvidence)) continue;
        candidates.push({ ...evidence, behavior, split, tallies, isStrong: evidence.pValue <= maxStrongPValue, parts: [] });
    }
    return collapseOverlaps(candidates, testEvidence);
}

/** Whiffs and contact are swings: a swing tendency adds nothing when stronger ones of theirs cover most of its swings. */
function isRedundantSwing(tendency: Tendency, tendencies: readonly Tendency[]): boolean {
    if (tendency.behavior !== 'swing') return false;
    const coveredTallies = new Set(
        tendencies
            .filter(({ behavior, pValue }) => behavior !== 'swing' && behavior !== 'take' && pValue <= tendency.pValue)
            .flatMap(({ tallies }) => tallies)
    );
    return sumBy(tendency.tallies, (tally) => (coveredTallies.has(tally) ? tally.swing : 0)) * 2 > tendency.rate.count;
}

/** Finds one hitter's tendencies, strongest first. docs/tendencies.md describes the method. */
export function findTendencies(tallies: readonly PitchTally[]): Tendency[] {
    const samples = listSplitSamples(tallies, sumBy(tallies, 'pitchCount'));
    const tendencies = HITTER_BEHAVIORS.flatMap((behavior) => findBehaviorTendencies(tallies, samples, behavior));
    return sortBy(tendencies, 'pValue').filter((tendency) => !isRedundantSwing(tendency, tendencies));
}

/** Returns the sorted `tendencies` that a screen shows unexpanded: the first three, and every notable one. */
export function selectLeadingTendencies(tendencies: readonly Tendency[]): Tendency[] {
    return tendencies.filter((tendency, index) => index < MIN_LEADING_COUNT || isNotable(tendency));
}
