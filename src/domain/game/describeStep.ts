import { formatDay } from '../calendar';
import { formatCount } from '../count';
import { findRecord, type Database } from '../database';
import { describePitch, formatBattingSide, formatOrdinal, formatPitchQuantity, formatQuantity, OUTCOME_LABELS } from '../labels';
import type { GameEvent, PlateAppearance, RunnerCause } from '../model';
import { formatPlayerName, formatSlotName } from '../players';
import { getCurrentHitterId } from './battingOrder';
import { isGameEvent } from './entries';
import type { GameState } from './gameState';
import { PLAY_LABELS } from './plays';
import type { GameStep } from './replayGame';
import { describeRunners } from './runners';

type Players = Pick<Database, 'hitters' | 'pitchers'>;

export const RUNNER_CAUSE_LABELS: Record<RunnerCause, string> = {
    steal: 'Stolen base',
    caughtStealing: 'Caught stealing',
    pickoff: 'Picked off',
    wildPitch: 'Wild pitch',
    balk: 'Balk',
    advance: 'Runner advanced',
    thrownOut: 'Runner out',
    correction: 'Runners changed',
};

export function getCurrentHitterName({ hitters }: Players, { order }: Pick<GameState, 'order'>): string {
    const hitter = findRecord(hitters, getCurrentHitterId(order));
    return hitter ? formatPlayerName(hitter) : formatSlotName(order.lineupIndex);
}

function appendRuns(text: string, runCount: number): string {
    return runCount > 0 ? `${text}, ${formatQuantity(runCount, 'run')} in` : text;
}

/** Formats "Double, 2 runs in". */
export function describeOutcome({ outcome, outsOnPlay, runsOnPlay }: PlateAppearance): string {
    if (outcome === 'K' && outsOnPlay === 0) return appendRuns(PLAY_LABELS.droppedThirdStrike, runsOnPlay);
    if (outcome === 'out' && outsOnPlay === 2) return appendRuns(PLAY_LABELS.doublePlay, runsOnPlay);
    return appendRuns(outcome === 'out' && outsOnPlay === 3 ? PLAY_LABELS.triplePlay : OUTCOME_LABELS[outcome], runsOnPlay);
}

function describeOrderChange(before: GameState, after: GameState): string {
    if (after.order.lineupIndex === 0 && before.order.lineupIndex > 0) return 'Top of the order';
    return getCurrentHitterId(after.order) === getCurrentHitterId(before.order) ? 'Order changed, at bat' : 'Now batting';
}

function describeEvent(players: Players, event: GameEvent, { before, after, appearance }: GameStep): string {
    switch (event.kind) {
        case 'runnerChange':
            return appendRuns(RUNNER_CAUSE_LABELS[event.cause], event.runsOnPlay);
        case 'pitcherChange':
            return `${findRecord(players.pitchers, event.pitcherId)?.name ?? 'A deleted pitcher'} takes the mound`;
        case 'hitterChange':
            return `${describeOrderChange(before, after)}: ${getCurrentHitterName(players, after)}`;
        case 'batterSideChange':
            return formatBattingSide(event.batterSide);
        case 'automaticCall':
            return event.call === 'ball' ? 'Automatic ball' : 'Automatic strike';
        case 'appearanceEnd':
            return `${appearance ? describeOutcome(appearance) : 'At-bat ended'}, no pitch`;
        case 'playCorrection':
            return `Play fixed: ${describeRunners(after.runners).toLowerCase()}`;
        case 'stateCorrection':
            return 'Scoreboard set by hand';
        case 'startingCountChange':
            return `Hitters start at ${formatCount(event)}`;
        case 'inningEnd':
            return `End of the ${formatOrdinal(before.inning)}`;
        case 'gameResumed':
            return `Resumed ${formatDay(event.date, 'withWeekday')}`;
        case 'removedPitches':
            return `${formatPitchQuantity(event.pitchCount)} removed with a deleted player`;
        case 'removedAppearance':
            return 'At-bat removed with a deleted player';
    }
}

/** Returns one line of text for the entry of `step`. */
export function describeStep(players: Players, step: GameStep): string {
    const { entry, appearance, closesAppearance } = step;
    if (isGameEvent(entry)) return describeEvent(players, entry, step);
    return describePitch(
        entry,
        closesAppearance && appearance?.outcome === 'HBP' && entry.result === 'ball' ? 'hitByPitch' : entry.result
    );
}
