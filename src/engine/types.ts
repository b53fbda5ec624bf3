import type { Count } from '../domain/count';
import type { Pitch, PitchCall, Pitcher, Side } from '../domain/model';
import type { Rate } from '../domain/rate';
import type { HitterCounter, HitterTally, PitcherTally } from './tallies';

export interface Situation extends Count {
    readonly runners: number;
    /** Pitches to this hitter in this game, oldest first. The last two are penalised. */
    readonly previousPitches: readonly Pick<Pitch, 'type' | 'zone'>[];
}

/** A pitcher and a hitter with their records. Each record is the sum of its tallies, so a cached tally is never copied. */
export interface Matchup {
    readonly pitcher: Pick<Pitcher, 'id' | 'throws' | 'arsenal'>;
    readonly batterSide: Side;
    readonly pitcherTallies: readonly PitcherTally[];
    readonly hitterTallies: readonly HitterTally[];
}

/** What the samples come from: nothing, logged pitches, or a practice scenario's hitter profile. */
export type EvidenceSource = 'none' | 'pitches' | 'profile';

/** One rate of the score: `sample` smoothed toward `prior` gives `value`. */
export interface Term {
    readonly sample: Rate;
    readonly leagueRate: number;
    readonly prior: number;
    readonly value: number;
}

export interface HitterTerm extends Term {
    readonly sample: Readonly<HitterCounter>;
    /** Whether `sample` meets the tendency threshold. */
    readonly isWeakness: boolean;
}

export interface PitcherTerm extends Term {
    /** The wider sample that moves `prior` from `leagueRate`: the type in all counts, or all inner or all outer targets. */
    readonly overallSample: Rate;
    /** `overallSample`, smoothed toward the league. */
    readonly overallValue: number;
}

/** The rule by which a count excludes a zone. */
export type ZoneRule = 'chase' | 'middle';

/** The rule by which a situation restricts the first call. */
export type FirstCallRule = 'bestStrikeType' | 'reliableType' | 'noBounce' | 'leagueValue';

export interface ScoredPair extends PitchCall {
    readonly score: number;
    readonly terms: { readonly hitter: HitterTerm; readonly strike: PitcherTerm; readonly command: PitcherTerm };
    /** `REPEAT_PENALTY` or 0. */
    readonly penalty: number;
    /** Null when the zone suits the count. */
    readonly excludedBy: ZoneRule | null;
}

export interface Reason {
    /** At most 50 characters. */
    readonly reason: string;
    /** Wraps into at most two lines of 17 characters. */
    readonly shortReason: string;
}

export interface Recommendation extends ScoredPair, Reason {}

export interface RecommendationSet {
    readonly isGeneric: boolean;
    readonly evidenceSource: EvidenceSource;
    readonly count: Count;
    /** Three distinct calls by descending score, apart from `firstCallRule` and `isLastCallReserved`. */
    readonly calls: readonly [Recommendation, ...Recommendation[]];
    /** The rule that kept the candidate with the highest score from being first. */
    readonly firstCallRule: FirstCallRule | null;
    /** Whether the hitter's clearest weakness replaced a last call with a higher score. */
    readonly isLastCallReserved: boolean;
    /** The elements of `pairs` that competed for the three calls. */
    readonly candidates: readonly ScoredPair[];
    /** Every recommendable type of the arsenal in every zone. */
    readonly pairs: readonly ScoredPair[];
}
