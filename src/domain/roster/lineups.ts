import { sortNewestFirst } from '../calendar';
import { findRecord, getOutingLog, type Database } from '../database';
import { replayGame } from '../game';
import { normalizeName } from '../players';

/** Returns the hitter ids of the final batting order in the latest game against `teamName` that has one, without archived hitters. */
export function findLastLineup(database: Pick<Database, 'games' | 'hitters' | 'outings'>, teamName: string): string[] {
    const teamKey = normalizeName(teamName);
    for (const game of sortNewestFirst(database.games.filter(({ opponent }) => normalizeName(opponent) === teamKey))) {
        const { lineup } = replayGame(game, getOutingLog(database.outings, game.id)).state.order;
        const hitterIds = [...new Set(lineup)].flatMap((hitterId) => {
            const hitter = findRecord(database.hitters, hitterId);
            return hitter && !hitter.archived ? [hitter.id] : [];
        });
        if (hitterIds.length > 0) return hitterIds;
    }
    return [];
}
