import orderBy from 'lodash/orderBy';
import type { Pitcher } from '../../domain/model';
import { visitInBatches, type Task } from '../../domain/task';
import { toNameKey } from '../names';
import type { RowGroup } from '../outings/groupRows';

/** A team that pitches in a file's games. */
export interface PitchingTeam {
    readonly name: string;
    readonly gameCount: number;
    readonly pitcherNames: ReadonlySet<string>;
}

/** Lists the named teams, the one with the most games first. */
export function* listPitchingTeams(games: readonly RowGroup[]): Task<PitchingTeam[]> {
    const teamsByName = new Map<string, { name: string; gameCount: number; pitcherNames: Set<string> }>();
    yield* visitInBatches(games, 1, (rows) => {
        for (const name of new Set(rows.map(({ pitcherTeam }) => pitcherTeam))) {
            const team = teamsByName.get(name) ?? { name, gameCount: 0, pitcherNames: new Set() };
            teamsByName.set(name, { ...team, gameCount: team.gameCount + 1 });
        }
        for (const row of rows) teamsByName.get(row.pitcherTeam)?.pitcherNames.add(row.pitcherName);
    });
    teamsByName.delete('');
    return orderBy([...teamsByName.values()], ['gameCount', 'name'], ['desc', 'asc']);
}

/** Returns the only team, the only one with pitchers on the roster, or the only one in most games; otherwise null. */
export function inferOurTeam(teams: readonly PitchingTeam[], gameCount: number, pitchers: readonly Pitcher[]): string | null {
    const nameKeys = new Set(pitchers.map(({ name }) => toNameKey(name)));
    const candidateLists = [
        teams,
        teams.filter(({ pitcherNames }) => [...pitcherNames].some((name) => nameKeys.has(toNameKey(name)))),
        teams.filter((team) => team.gameCount > gameCount / 2),
    ];
    return candidateLists.find((candidates) => candidates.length === 1)?.[0]?.name ?? null;
}
