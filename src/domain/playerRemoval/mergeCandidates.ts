import sortBy from 'lodash/sortBy';
import type { Hitter } from '../model';
import { normalizeName, sortByName } from '../players';
import { hasGeneratedName } from '../roster';

export interface MergeCandidate {
    readonly hitter: Hitter;
    /** Whether the name, or the team and the number, equal those of the hitter being merged. */
    readonly isLikelyMatch: boolean;
}

/** Lists every other hitter: likely matches first, then teammates, each group by name. */
export function listMergeCandidates(hitters: readonly Hitter[], source: Hitter): MergeCandidate[] {
    const nameKey = normalizeName(source.name);
    const teamKey = normalizeName(source.teamName);
    const candidates = sortByName(hitters.filter(({ id }) => id !== source.id)).map((hitter) => {
        const isTeammate = normalizeName(hitter.teamName) === teamKey;
        const hasSameName = normalizeName(hitter.name) === nameKey;
        const hasSameNumber = source.jerseyNumber !== '' && hitter.jerseyNumber === source.jerseyNumber;
        return {
            hitter,
            isTeammate,
            isLikelyMatch: isTeammate ? hasSameName || hasSameNumber : hasSameName && !hasGeneratedName(hitter),
        };
    });
    return sortBy(candidates, [({ isLikelyMatch }) => !isLikelyMatch, ({ isTeammate }) => !isTeammate]);
}
