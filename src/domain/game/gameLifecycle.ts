import { getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import type { Game, Hitter } from '../model';
import { splitLineup } from './battingOrder';
import { buildOutingLog } from './entries';
import { createGameEvent } from './gameDraft';
import { findActiveGame, getGameScore, type GameScore } from './gameQueries';

export interface NewGameInput extends Pick<Game, 'date' | 'opponent' | 'level'> {
    readonly startingPitcherId: string;
    /** The whole batting order; may be empty. */
    readonly hitterIds: readonly string[];
    /** Hitters in `hitterIds` who are not stored yet. */
    readonly newHitters?: readonly Hitter[];
}

/** Returns the records that make `game` the only active game: another one is finished at its current score. */
export function replaceActiveGame(database: Database, game: Game): Game[] {
    const activeGame = findActiveGame(database.games);
    return activeGame ? [{ ...activeGame, ...getGameScore(database, activeGame), status: 'final' }, game] : [game];
}

/** Creates an active game. A game that is still active is finished in the same change. */
export function createGame(database: Database, input: NewGameInput, context: RecordContext): ChangeSet & { gameId: string } {
    const { date, opponent, level, startingPitcherId, hitterIds, newHitters } = input;
    const gameId = context.createId();
    const game: Game = {
        id: gameId,
        date,
        opponent,
        level,
        status: 'active',
        notes: '',
        ourRuns: 0,
        theirRuns: 0,
        ...splitLineup(hitterIds),
    };
    const starterEvent = createGameEvent(gameId, { kind: 'pitcherChange', pitcherId: startingPitcherId }, context);
    return {
        gameId,
        upsert: { games: replaceActiveGame(database, game), hitters: newHitters },
        outings: { [gameId]: buildOutingLog([starterEvent], []) },
    };
}

/** Ends the game with `score`, or changes the score of a game that is already final. */
export function finalizeGame(database: Database, { gameId, score }: { gameId: string; score: GameScore }): ChangeSet {
    const game = getRecord(database.games, gameId);
    return { upsert: { games: [{ ...game, status: 'final', ourRuns: score.ourRuns, theirRuns: score.theirRuns }] } };
}

export function updateGameNotes(database: Database, { gameId, notes }: { gameId: string; notes: string }): ChangeSet {
    return { upsert: { games: [{ ...getRecord(database.games, gameId), notes }] } };
}

/** Removes the game with its pitches, plate appearances, events and official-count corrections. */
export function removeGame(database: Database, gameId: string): ChangeSet {
    const correctionIds = database.externalOutings.filter((outing) => outing.gameId === gameId).map(({ id }) => id);
    return { remove: { games: [gameId], externalOutings: correctionIds }, outings: { [gameId]: null } };
}
