import { createOutingTable, EMPTY_DATABASE, getOutingLog, getRecord, type Database } from '../../domain/database';
import { getGameScore, listOutingPlayerIds } from '../../domain/game';
import type { Game } from '../../domain/model';
import { normalizeName } from '../../domain/players';

/** Returns `games`, as final, with the players that they refer to and the hitters in `extraHitterIds`. */
function selectGames(database: Database, games: readonly Game[], extraHitterIds: Iterable<string>): Database {
    const references = games.map((game) => listOutingPlayerIds(game, getOutingLog(database.outings, game.id)));
    const pitcherIds = new Set(references.flatMap((ids) => [...ids.pitcherIds]));
    const hitterIds = new Set([...references.flatMap((ids) => [...ids.hitterIds]), ...extraHitterIds]);
    return {
        ...EMPTY_DATABASE,
        pitchers: database.pitchers.filter(({ id }) => pitcherIds.has(id)).map((pitcher) => ({ ...pitcher, restRuleSetId: null })),
        hitters: database.hitters.filter(({ id }) => hitterIds.has(id)),
        games: games.map((game) => ({ ...game, ...getGameScore(database, game), status: 'final' })),
        outings: createOutingTable(Object.fromEntries(games.map(({ id }) => [id, getOutingLog(database.outings, id)]))),
    };
}

/** Selects one game with its notes, its players and its official pitch counts. */
export function selectGameTransfer(database: Database, gameId: string): Database {
    const selection = selectGames(database, [getRecord(database.games, gameId)], []);
    const isInGame = (pitcherId: string): boolean => selection.pitchers.some(({ id }) => id === pitcherId);
    return {
        ...selection,
        externalOutings: database.externalOutings.filter((count) => count.gameId === gameId && isInGame(count.pitcherId)),
    };
}

/** Selects a team's hitters with their notes and sequences, and the games against it without the coach's game notes. */
export function selectOpponentTransfer(database: Database, teamName: string): Database {
    const teamKey = normalizeName(teamName);
    const hitterIds = new Set(database.hitters.filter((hitter) => normalizeName(hitter.teamName) === teamKey).map(({ id }) => id));
    const games = database.games.filter(({ opponent }) => normalizeName(opponent) === teamKey);
    const selection = selectGames(database, games, hitterIds);
    const pitcherIds = new Set<string | null>(selection.pitchers.map(({ id }) => id));
    return {
        ...selection,
        games: selection.games.map((game) => ({ ...game, notes: '' })),
        scoutingNotes: database.scoutingNotes.filter(({ hitterId }) => hitterIds.has(hitterId)),
        pitchSequences: database.pitchSequences
            .filter(({ hitterId }) => hitterId !== null && hitterIds.has(hitterId))
            .map((sequence) => (pitcherIds.has(sequence.pitcherId) ? sequence : { ...sequence, pitcherId: null })),
    };
}
