import type { PairLookup } from '../league';
import type { Reason, RecommendationSet } from '../types';

export interface ReasonContext extends Pick<RecommendationSet, 'count' | 'evidenceSource' | 'pairs'> {
    readonly getAimValue: PairLookup;
}

/** A true statement about a call. */
export interface ReasonOption extends Reason {
    /** Options with equal keys make the same point, so a set of calls avoids using a key twice. */
    readonly key: string;
}
