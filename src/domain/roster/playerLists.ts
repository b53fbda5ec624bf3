import groupBy from 'lodash/groupBy';
import type { Hitter } from '../model';
import { compareNames, formatPlayerName, normalizeName, sortByName } from '../players';
import { filterByQuery } from '../search';

export type RosterPlayer = Pick<Hitter, 'id' | 'name' | 'jerseyNumber' | 'teamName'>;

export interface TeamGroup<Player> {
    /** Blank for the players without a team. */
    readonly teamName: string;
    readonly players: readonly Player[];
}

/** A player is found by name, jersey number and team. */
export function getPlayerSearchText(player: RosterPlayer): string {
    return `${formatPlayerName(player)} ${player.teamName}`;
}

export function searchPlayers<Player extends RosterPlayer>(players: readonly Player[], query: string): readonly Player[] {
    return filterByQuery(players, query, getPlayerSearchText);
}

/** Sorts teams and their players by name. Players without a team come last. */
export function groupPlayersByTeam<Player extends RosterPlayer>(players: readonly Player[]): TeamGroup<Player>[] {
    return Object.values(groupBy(players, ({ teamName }) => normalizeName(teamName)))
        .map((teamPlayers) => ({ teamName: teamPlayers[0]?.teamName.trim() ?? '', players: sortByName(teamPlayers) }))
        .sort(
            (first, second) => Number(!first.teamName) - Number(!second.teamName) || compareNames(first.teamName, second.teamName)
        );
}

/** Returns the jersey number, or up to two initials when it is unknown. "Batter 10" gives "B10". */
export function formatPlayerBadge({ name, jerseyNumber }: RosterPlayer): string {
    const initials = name.split(/\s+/, 2).map((word) => (/^\d\d$/.test(word) ? word : [...word][0]));
    return jerseyNumber || initials.join('').toUpperCase();
}
