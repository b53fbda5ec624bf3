import uniq from 'lodash/uniq';
import type { Pitcher } from '../model';
import { normalizeName } from '../players';

/** An empty `teamName` selects all of `pitchers`. */
export function filterTeamPitchers(pitchers: readonly Pitcher[], teamName: string): Pitcher[] {
    const teamKey = normalizeName(teamName);
    return pitchers.filter((pitcher) => !teamName || normalizeName(pitcher.teamName) === teamKey);
}

/** Returns the `restRuleSetId` common to all active pitchers, or null when they differ or number fewer than two. */
export function findSharedRuleSetId(pitchers: readonly Pitcher[]): string | null {
    const ruleSetIds = pitchers.filter(({ active }) => active).map(({ restRuleSetId }) => restRuleSetId);
    return ruleSetIds.length > 1 && uniq(ruleSetIds).length === 1 ? (ruleSetIds[0] ?? null) : null;
}
