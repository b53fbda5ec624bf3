import { findRecord, type Database } from '../database';
import { findActiveGame, getGameReplay } from '../game';
import type { Pitcher } from '../model';
import { findOnlyActivePitcher } from '../players';

/** Returns the pitcher with `pitcherId`; failing that, the one on the mound in the active game, or a roster's only pitcher. */
export function findPitcherOrDefault(database: Database, pitcherId: string | undefined): Pitcher | undefined {
    const requestedPitcher = findRecord(database.pitchers, pitcherId);
    if (requestedPitcher) return requestedPitcher;
    const activeGame = findActiveGame(database.games);
    if (activeGame) return findRecord(database.pitchers, getGameReplay(database, activeGame).state.pitcherId);
    return findOnlyActivePitcher(database.pitchers);
}
