import { getOutingLog, getRecord, type ChangeSet, type Database, type OutingLog, type RecordContext } from '../database';
import type { Game, GameEvent, GameEventPayload, Hitter, PlateAppearance } from '../model';
import { alignPitchesWithSide } from './appearances';
import { buildOutingLog, type GameEntry } from './entries';
import { getGameReplay } from './gameQueries';
import type { GameReplay } from './replayGame';

/** A game, replayed, as the input of a change to its log. */
export interface GameDraft extends GameReplay {
    readonly database: Database;
    readonly game: Game;
    readonly log: OutingLog;
}

/** The records that adding or removing one entry creates or rewrites. */
export interface RelatedRecords {
    readonly appearance?: PlateAppearance;
    readonly hitter?: Hitter;
}

export function createGameDraft(database: Database, gameId: string): GameDraft {
    const game = getRecord(database.games, gameId);
    return { database, game, log: getOutingLog(database.outings, gameId), ...getGameReplay(database, game) };
}

/** Creates an event without a position; `buildOutingLog` assigns it. */
export function createGameEvent(gameId: string, payload: GameEventPayload, context: RecordContext): GameEvent {
    return { id: context.createId(), gameId, seq: 0, afterPitchSeq: 0, createdAt: context.timestamp, ...payload };
}

/** Returns the changes that replace the entries of `draft` with `entries` and write the related records. */
export function buildGameChanges(
    { game, log }: GameDraft,
    entries: readonly GameEntry[],
    { appearance, hitter }: RelatedRecords
): ChangeSet {
    const storedAppearance = log.plateAppearances.findLast(({ id }) => id === appearance?.id);
    const alignedEntries = appearance && storedAppearance ? alignPitchesWithSide(entries, storedAppearance, appearance) : entries;
    const nextLog = buildOutingLog(alignedEntries, appearance ? [...log.plateAppearances, appearance] : log.plateAppearances);
    return { outings: { [game.id]: nextLog }, ...(hitter && { upsert: { hitters: [hitter] } }) };
}
