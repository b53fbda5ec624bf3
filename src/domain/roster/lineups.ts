import { sortNewestFirst } from '../calendar';
import { findRecord, getOutingLog, type Database } from '../database';
import { replayGame } from '../game';
import type { Hitter } from '../model';
import { normalizeName } from '../players';
import { hasGeneratedName, type HitterDetails } from './hitterChanges';
import { groupPlayersByTeam, searchPlayers } from './playerLists';
import { listTeamHitters } from './teams';

/** A slot of a lineup that is being edited. */
export interface LineupEntry {
    /** Null for a hitter who is stored only when the game starts. */
    readonly hitterId: string | null;
    readonly details: HitterDetails;
    /** The normalized opponent from whose roster he was chosen; null for a new hitter or a guest from another team. */
    readonly opponentKey: string | null;
}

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

/** Lists the hitters of `opponent`. Every team is listed for a `query`, and for an opponent without hitters. */
export function listLineupCandidates(database: Pick<Database, 'hitters'>, opponent: string, query: string): Hitter[] {
    const teamHitters = query.trim() === '' && opponent.trim() !== '' ? listTeamHitters(database, opponent) : [];
    if (teamHitters.length > 0) return teamHitters;
    const matches = searchPlayers(database.hitters, query).filter(({ archived }) => !archived);
    return groupPlayersByTeam(matches).flatMap(({ players }) => players);
}

export function createLineupEntry(hitter: Hitter, opponent: string): LineupEntry {
    const opponentKey = normalizeName(opponent);
    const isOnRoster = opponentKey !== '' && normalizeName(hitter.teamName) === opponentKey;
    return { hitterId: hitter.id, details: hitter, opponentKey: isOnRoster ? opponentKey : null };
}

/** Drops the entries that were chosen from the roster of a different opponent. */
export function filterLineupByOpponent(lineup: readonly LineupEntry[], opponent: string): LineupEntry[] {
    return lineup.filter(({ opponentKey }) => opponentKey === null || opponentKey === normalizeName(opponent));
}

/** True when the name or the number is equal and neither differs. A generated name and a blank number are unknown values. */
export function isSameHitter(first: HitterDetails, second: HitterDetails): boolean {
    const hasSameName = normalizeName(first.name) === normalizeName(second.name);
    if (first.jerseyNumber === '' || second.jerseyNumber === '') return hasSameName;
    return first.jerseyNumber === second.jerseyNumber && (hasSameName || hasGeneratedName(first) || hasGeneratedName(second));
}

/**
 * Returns the entry for typed `details`. When exactly one of the opponent's stored hitters outside `lineup` matches, the
 * entry is his, with an unknown name or number completed from `details`.
 */
export function resolveLineupEntry(
    database: Pick<Database, 'hitters'>,
    details: HitterDetails,
    opponent: string,
    lineup: readonly LineupEntry[] = []
): LineupEntry {
    const [match, secondMatch] = listTeamHitters(database, opponent).filter(
        (hitter) => isSameHitter(hitter, details) && !lineup.some(({ hitterId }) => hitterId === hitter.id)
    );
    if (!match || secondMatch) return { hitterId: null, details, opponentKey: null };
    const name = hasGeneratedName(match) ? details.name : match.name;
    return createLineupEntry({ ...match, name, jerseyNumber: match.jerseyNumber || details.jerseyNumber }, opponent);
}

export function moveLineupEntry(lineup: readonly LineupEntry[], fromIndex: number, toIndex: number): LineupEntry[] {
    const entries = [...lineup];
    entries.splice(toIndex, 0, ...entries.splice(fromIndex, 1));
    return entries;
}
