import uniqBy from 'lodash/uniqBy';
import { sortNewestFirst } from '../calendar';
import type { ChangeSet, Database } from '../database';
import type { Hitter } from '../model';
import { compareNames, normalizeName, sortByName } from '../players';

/** Removes blank names, and keeps the first spelling of names that differ only in case, accents or spacing. */
export function listDistinctNames(names: readonly string[]): string[] {
    return uniqBy([...new Set(names)], normalizeName).filter((name) => name.trim() !== '');
}

/** Returns the spelling of `name` in `knownNames`, or the trimmed `name` when it is new. */
export function resolveKnownName(knownNames: readonly string[], name: string): string {
    const nameKey = normalizeName(name);
    return knownNames.find((knownName) => normalizeName(knownName) === nameKey) ?? name.trim();
}

/** Lists opponents by their latest game, then the teams of hitters that have not been played. */
export function listOpponentNames({ games, hitters }: Pick<Database, 'games' | 'hitters'>): string[] {
    const hitterTeamNames = listDistinctNames(hitters.map(({ teamName }) => teamName)).sort(compareNames);
    return listDistinctNames([...sortNewestFirst(games).map(({ opponent }) => opponent), ...hitterTeamNames]);
}

export function listPitcherTeamNames({ pitchers }: Pick<Database, 'pitchers'>): string[] {
    return listDistinctNames(pitchers.map(({ teamName }) => teamName)).sort(compareNames);
}

/** Lists the hitters of `teamName` who are not archived, by name. */
export function listTeamHitters({ hitters }: Pick<Database, 'hitters'>, teamName: string): Hitter[] {
    const teamKey = normalizeName(teamName);
    return sortByName(hitters.filter((hitter) => !hitter.archived && normalizeName(hitter.teamName) === teamKey));
}

interface OpponentRename {
    readonly teamName: string;
    readonly newName: string;
}

/** Whether `newName` belongs to another opponent than `teamName`. */
export function isOpponentMerge(database: Database, { teamName, newName }: OpponentRename): boolean {
    const newKey = normalizeName(newName);
    return newKey !== normalizeName(teamName) && listOpponentNames(database).map(normalizeName).includes(newKey);
}

/** Renames an opponent on its hitters and games. A `newName` that matches another opponent joins the two. */
export function renameOpponent(database: Database, { teamName, newName }: OpponentRename): ChangeSet {
    const teamKey = normalizeName(teamName);
    const isRenamed = (name: string): boolean => normalizeName(name) === teamKey;
    const otherNames = listOpponentNames(database).filter((name) => !isRenamed(name));
    const opponent = resolveKnownName(otherNames, newName);
    return {
        upsert: {
            games: database.games.filter((game) => isRenamed(game.opponent)).map((game) => ({ ...game, opponent })),
            hitters: database.hitters
                .filter((hitter) => isRenamed(hitter.teamName))
                .map((hitter) => ({ ...hitter, teamName: opponent })),
        },
    };
}
