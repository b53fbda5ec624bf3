import union from 'lodash/union';
import { getRecord, type Database } from '../../domain/database';
import { MAX_LINEUP_SIZE, type Hitter } from '../../domain/model';
import { findLastLineup, listTeamHitters } from '../../domain/roster';

export interface DugoutLineup {
    /** The last batting order, then the rest of the team by name. */
    readonly candidates: readonly Hitter[];
    /** The last batting order; without one, as much of the team as the card holds. */
    readonly defaultHitterIds: readonly string[];
}

export function getDugoutLineup(database: Database, teamName: string): DugoutLineup {
    const lineup = findLastLineup(database, teamName).map((hitterId) => getRecord(database.hitters, hitterId));
    const candidates = union(lineup, listTeamHitters(database, teamName));
    const defaultHitters = lineup.length > 0 ? lineup : candidates;
    return { candidates, defaultHitterIds: defaultHitters.slice(0, MAX_LINEUP_SIZE).map(({ id }) => id) };
}
