import pick from 'lodash/pick';
import { getOutingLog, getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { buildOutingLog, createGameEvent, listEntries, replaceActiveGame, replayGame } from '../game';
import type { CalendarDay, Game, GameEventPayload } from '../model';

interface ReopenInput {
    readonly gameId: string;
    /** The day to which new pitches are charged; null leaves it unchanged. */
    readonly resumeDate: CalendarDay | null;
}

const SCORE_KEYS = ['ourRuns', 'theirRuns'] as const;

/** Makes a final game active at its final score. Another active game is finished at its current score in the same change. */
export function reactivateGame(database: Database, { gameId, resumeDate }: ReopenInput, context: RecordContext): ChangeSet {
    const finalGame = getRecord(database.games, gameId);
    if (finalGame.status === 'active') return {};
    const log = getOutingLog(database.outings, gameId);
    const chartedState = replayGame(finalGame, log).state;

    // Runs that the log does not hold become the score before the first entry, where undo cannot remove them.
    const game: Game = { ...finalGame, status: 'active' };
    for (const key of SCORE_KEYS) game[key] = Math.max(0, finalGame[key] - chartedState[key]);
    const { state } = replayGame(game, log);
    const correctedKeys = SCORE_KEYS.filter((key) => state[key] !== finalGame[key]);
    for (const key of correctedKeys) game[key] = 0;

    const payloads: GameEventPayload[] = [];
    if (correctedKeys.length > 0) payloads.push({ kind: 'stateCorrection', correction: pick(finalGame, correctedKeys) });
    if (resumeDate) payloads.push({ kind: 'gameResumed', date: resumeDate });
    const entries = [...listEntries(log), ...payloads.map((payload) => createGameEvent(gameId, payload, context))];

    return {
        upsert: { games: replaceActiveGame(database, game) },
        ...(payloads.length > 0 && { outings: { [gameId]: buildOutingLog(entries, log.plateAppearances) } }),
    };
}
