import type { Pitch } from '../../../domain/model';
import type { InningSplit, PitcherLine } from '../../../domain/statistics';
import type { Insight } from '../../reportParts';

export interface TakeawayInput {
    readonly pitches: readonly Pitch[];
    readonly line: PitcherLine;
    readonly innings: readonly InningSplit[];
    /** His pitches in recent games before this one. */
    readonly baselinePitches: readonly Pitch[];
    /** Whether the score shows that the opponent has no run. 0-0 does not: it also stands for an unknown score. */
    readonly isShutout: boolean;
}

export interface Takeaway extends Insight {
    /** Ranks takeaways, on the scale of a z-score. */
    readonly weight: number;
}

/** A takeaway below this weight is a plain fact with no verdict. */
export const NOTABLE_WEIGHT = 1;
