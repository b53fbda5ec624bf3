import { findRecord, type Database } from '../../domain/database';
import { findActiveGame, getGameReplay } from '../../domain/game';
import type { Pitcher } from '../../domain/model';

/** Returns the pitcher with `pitcherId`; failing that, the one on the mound in the active game, or a roster's only pitcher. */
export function findPitcherOrDefault(database: Database, pitcherId: string | undefined): Pitcher | undefined {
    const requestedPitcher = findRecord(database.pitchers, pitcherId);
    if (requestedPitcher) return requestedPitcher;
    const activeGame = findActiveGame(database.games);
    if (activeGame) return findRecord(database.pitchers, getGameReplay(database, activeGame).state.pitcherId);
    const activePitchers = database.pitchers.filter(({ active }) => active);
    return activePitchers.length === 1 ? activePitchers[0] : undefined;
}
