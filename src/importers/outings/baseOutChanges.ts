import clamp from 'lodash/clamp';
import {
    BASES,
    countRunners,
    getBaseMask,
    isBaseOccupied,
    isPlayPossible,
    resolvePlay,
    type BaseOutState,
    type Play,
    type PlayKind,
} from '../../domain/game';
import type { PitchRow } from '../rows/PitchRow';
import { isInningChanged } from './splitAppearances';

const MULTIPLE_OUT_COUNTS: Partial<Record<PlayKind, number>> = { doublePlay: 2, sacrificeFlyDoublePlay: 2, triplePlay: 3 };

/** What a file shows to have happened from one pitch to the next. Null stands for what it does not show. */
export interface ObservedChange {
    readonly outCount: number | null;
    readonly runCount: number | null;
    readonly runnersAfter: number | null;
}

export interface GameFacts {
    /** Whether the file records runs. */
    readonly hasRuns: boolean;
    /** Whether the other team pitched after our last pitch. */
    readonly isLastInningComplete: boolean;
}

function countObservedOuts(outs: number, row: PitchRow, next: PitchRow | undefined, facts: GameFacts): number | null {
    if (!next) return facts.isLastInningComplete ? 3 - outs : null;
    if (!isInningChanged(row, next)) return next.outs === null ? null : Math.max(0, next.outs - outs);
    const inningGap = (next.inning ?? 0) - (row.inning ?? 0);
    return inningGap === 0 || inningGap === 1 ? 3 - outs : null;
}

export function observeChange(outs: number, row: PitchRow, next: PitchRow | undefined, facts: GameFacts): ObservedChange {
    const scoreBefore = row.battingScoreBefore;
    const scoreChange = scoreBefore === null ? 0 : (next?.battingScoreBefore ?? row.battingScore ?? scoreBefore) - scoreBefore;
    return {
        outCount: countObservedOuts(outs, row, next, facts),
        runCount: facts.hasRuns ? clamp(row.runsOnPlay ?? scoreChange, 0, 4) : null,
        runnersAfter: next && !isInningChanged(row, next) ? next.runners : null,
    };
}

/** Removes lead runners from `runners`, or fills the most advanced empty bases, until `runnerCount` remain. */
export function fitRunnerCount(runners: number, runnerCount: number): number {
    const excessCount = countRunners(runners) - runnerCount;
    const changedBases = BASES.filter((base) => isBaseOccupied(runners, base) === excessCount > 0).reverse();
    return changedBases.slice(0, Math.abs(excessCount)).reduce((mask, base) => mask ^ getBaseMask(base), runners);
}

function selectPossiblePlay(kind: PlayKind, state: BaseOutState, row: PitchRow): PlayKind {
    const isSacrificeFly = kind === 'sacrificeBunt' && (row.battedBallType === 'flyBall' || row.battedBallType === 'lineDrive');
    const isDoublePlay = kind === 'out' && row.outsOnPlay === 2;
    const refinedKind = isSacrificeFly ? 'sacrificeFly' : isDoublePlay ? 'doublePlay' : kind;
    if (isPlayPossible(refinedKind, state)) return refinedKind;
    return kind === 'droppedThirdStrike' ? 'K' : 'out';
}

/** Returns the default play of `kind`, corrected to what the file shows and limited to `maxOutCount` outs. */
export function fitPlay(kind: PlayKind, state: BaseOutState, row: PitchRow, observed: ObservedChange, maxOutCount: number): Play {
    const defaultPlay = resolvePlay(selectPossiblePlay(kind, state, row), state);
    const battedOutCount = row.result === 'inPlay' ? (row.outsOnPlay ?? 0) : 0;
    const outsOnPlay = Math.min(Math.max(MULTIPLE_OUT_COUNTS[kind] ?? defaultPlay.outsOnPlay, battedOutCount), maxOutCount);
    const isBatterSafe = outsOnPlay === 0 && defaultPlay.outsOnPlay > 0;
    const advance = isBatterSafe ? resolvePlay('BB', state) : defaultPlay;
    const runsOnPlay = observed.runCount ?? (state.outs + outsOnPlay === 3 ? 0 : advance.runsOnPlay);
    const runnerCount = countRunners(state.runners) + 1 - outsOnPlay - runsOnPlay;
    const runnersAfter = observed.runnersAfter ?? fitRunnerCount(advance.runnersAfter, runnerCount);
    return { outcome: defaultPlay.outcome, outsOnPlay, runsOnPlay, runnersAfter };
}
