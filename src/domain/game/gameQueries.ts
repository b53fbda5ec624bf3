import { findRecord, getOutingLog, type Database, type OutingLog } from '../database';
import type { EntryResult } from '../labels';
import { memoizeByIdentity } from '../memoize';
import type { Game, Pitch, PlateAppearance, Side } from '../model';
import { resolveBatterSide } from '../players';
import { getCurrentHitterId } from './battingOrder';
import { isEventOfKind, isGameEvent, type GameEntry } from './entries';
import type { GameCommand } from './gameCommand';
import type { GameState } from './gameState';
import { isPlayPossible, resolvePlay } from './plays';
import { replayGame, type GameReplay, type GameStep } from './replayGame';

export type GameScore = Pick<Game, 'ourRuns' | 'theirRuns'>;

/** A plate appearance with its pitches in order. */
export interface ChartedAppearance {
    readonly appearance: PlateAppearance;
    readonly pitches: readonly Pitch[];
}

export const findActiveGame = memoizeByIdentity((games: readonly Game[]) => games.find((game) => game.status === 'active'));

let latestReplay: { game: Game; log: OutingLog; replay: GameReplay } | undefined;

/** Replays `game`. Only the latest result is cached: steps are large, and the callers that repeat all read the live game. */
export function getGameReplay(database: Pick<Database, 'outings'>, game: Game): GameReplay {
    const log = getOutingLog(database.outings, game.id);
    if (latestReplay?.game !== game || latestReplay.log !== log) latestReplay = { game, log, replay: replayGame(game, log) };
    return latestReplay.replay;
}

export function getGameScore(database: Pick<Database, 'outings'>, game: Game): GameScore {
    const { ourRuns, theirRuns } = game.status === 'final' ? game : getGameReplay(database, game).state;
    return { ourRuns, theirRuns };
}

/** Returns the side from which the hitter at bat in `state` hits. An unknown hitter is right-handed until changed. */
export function getBatterSide(database: Pick<Database, 'hitters' | 'pitchers'>, state: GameState): Side {
    const hitter = findRecord(database.hitters, getCurrentHitterId(state.order));
    const pitcher = findRecord(database.pitchers, state.pitcherId);
    return (
        state.openAppearance?.batterSide ??
        state.selectedBatterSide ??
        resolveBatterSide(hitter?.bats ?? 'R', pitcher?.throws ?? 'R')
    );
}

/** Returns how many pitches `entry` charges to `pitcherId`. Pitches to a deleted hitter still count. */
export function countEntryPitches(entry: GameEntry, pitcherId: string): number {
    if (!isGameEvent(entry)) return entry.pitcherId === pitcherId ? 1 : 0;
    return entry.kind === 'removedPitches' && entry.pitcherId === pitcherId ? entry.pitchCount : 0;
}

export function countGamePitches(steps: readonly GameStep[], pitcherId: string): number {
    return steps.reduce((pitchCount, { entry }) => pitchCount + countEntryPitches(entry, pitcherId), 0);
}

/** Returns the step that closed the last appearance, while nothing but corrections of that play has followed it. */
export function findCorrectablePlay(steps: readonly GameStep[]): (GameStep & { appearance: PlateAppearance }) | null {
    const step = steps.findLast(({ entry }) => !isEventOfKind(entry, 'playCorrection'));
    return step?.closesAppearance && step.appearance ? { ...step, appearance: step.appearance } : null;
}

export const listChartedAppearances = memoizeByIdentity((log: OutingLog): readonly ChartedAppearance[] => {
    const chartedByPaId = new Map(
        log.plateAppearances.map((appearance) => [appearance.id, { appearance, pitches: [] as Pitch[] }])
    );
    for (const pitch of log.pitches) chartedByPaId.get(pitch.paId ?? '')?.pitches.push(pitch);
    return [...chartedByPaId.values()];
});

/** Returns the result of `pitch` as the user entered it, which distinguishes a hit batter from a ball. */
export function getEntryResult(pitch: Pitch, { appearance, pitches }: ChartedAppearance): EntryResult {
    return appearance.outcome === 'HBP' && pitch.result === 'ball' && pitch === pitches.at(-1) ? 'hitByPitch' : pitch.result;
}

/** Returns the command that turns the strikeout just recorded into a dropped third strike, when the rules allow one. */
export function findDroppedThirdStrike({ steps }: GameReplay): GameCommand | null {
    const step = steps.at(-1);
    if (!step?.closesAppearance || step.appearance?.outcome !== 'K' || !isPlayPossible('droppedThirdStrike', step.before))
        return null;
    return { kind: 'correctPlay', effect: resolvePlay('droppedThirdStrike', step.before) };
}
