import groupBy from 'lodash/groupBy';
import type { Hitter, Pitcher } from '../../domain/model';
import { normalizeName } from '../../domain/players';
import { hasGeneratedName } from '../../domain/roster';
import { listNameWords, shortenName, toNameKey } from '../names';

export type StoredPlayer = Pitcher | Hitter;
type NamedPlayer = Pick<StoredPlayer, 'name' | 'jerseyNumber' | 'teamName'>;

export interface PlayerIndex {
    /** The players with the same name in any word order, the likeliest first. */
    listSameNamePlayers(player: NamedPlayer): StoredPlayer[];
    /** The players whose name is a shorter or longer form of this one, or who share a number where one has no name. */
    listSimilarPlayers(player: NamedPlayer): StoredPlayer[];
}

function areNumbersCompatible(first: NamedPlayer, second: NamedPlayer): boolean {
    return first.jerseyNumber === '' || second.jerseyNumber === '' || first.jerseyNumber === second.jerseyNumber;
}

/** "S. Lee", "Sam Lee" and "Lee" are all compatible with "Samuel Lee". */
function areGivenNamesCompatible(first: NamedPlayer, second: NamedPlayer): boolean {
    const [firstName = '', secondName = ''] = [first, second].map(({ name }) => listNameWords(name).slice(0, -1)[0]);
    return firstName.startsWith(secondName) || secondName.startsWith(firstName);
}

function getSurname({ name }: NamedPlayer): string {
    return listNameWords(name).at(-1) ?? '';
}

/** With `isScopedByTeam`, only teammates can match. */
export function createPlayerIndex(players: readonly StoredPlayer[], isScopedByTeam: boolean): PlayerIndex {
    function createLookup(getKey: (player: NamedPlayer) => string): (player: NamedPlayer) => StoredPlayer[] {
        const getScopedKey = (player: NamedPlayer): string =>
            `${isScopedByTeam ? normalizeName(player.teamName) : ''}\n${getKey(player)}`;
        const playersByKey = groupBy(players, getScopedKey);
        return (player) => playersByKey[getScopedKey(player)] ?? [];
    }

    const listByName = createLookup(({ name }) => toNameKey(shortenName(name)));
    const listBySurname = createLookup(getSurname);
    const listByNumber = createLookup(({ jerseyNumber }) => jerseyNumber);
    return {
        listSameNamePlayers(player) {
            const rankPlayer = (other: StoredPlayer): number =>
                2 * Number(areNumbersCompatible(player, other)) +
                Number(normalizeName(other.teamName) === normalizeName(player.teamName));
            return [...listByName(player)].sort((first, second) => rankPlayer(second) - rankPlayer(first));
        },
        listSimilarPlayers(player) {
            const byNumber = player.jerseyNumber
                ? listByNumber(player).filter((other) => hasGeneratedName(other) || hasGeneratedName(player))
                : [];
            // A name with digits is an id or a slot, of which no shorter form exists.
            const bySurname = /\d/.test(player.name) ? [] : listBySurname(player);
            return [
                ...byNumber,
                ...bySurname.filter((other) => areGivenNamesCompatible(player, other) && areNumbersCompatible(player, other)),
            ];
        },
    };
}
