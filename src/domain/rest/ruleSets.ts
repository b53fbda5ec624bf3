import { findRecord, type Database } from '../database';
import { restRuleSetSchema, type RestRule, type RestRuleSet } from '../model';
import { sortByName } from '../players';

/** A preset, a stored rule set, or (with a null `id`) the default that `Settings.restRules` defines. */
export interface RuleSet extends Omit<RestRuleSet, 'id'> {
    readonly id: string | null;
}

type RuleSetSource = Pick<Database, 'restRuleSets' | 'settings'>;

/** `thresholds[n]` is the lowest pitch count that requires n days of rest. */
const AGE_GROUPS = [
    { ages: '7-8', dailyMaxPitches: 50, thresholds: [1, 21, 36] },
    { ages: '9-10', dailyMaxPitches: 75, thresholds: [1, 21, 36, 51, 66] },
    { ages: '11-12', dailyMaxPitches: 85, thresholds: [1, 21, 36, 51, 66] },
    { ages: '13-14', dailyMaxPitches: 95, thresholds: [1, 21, 36, 51, 66] },
    { ages: '15-16', dailyMaxPitches: 95, thresholds: [1, 31, 46, 61, 76] },
    { ages: '17-18', dailyMaxPitches: 105, thresholds: [1, 31, 46, 61, 81] },
    { ages: '19-22', dailyMaxPitches: 120, thresholds: [1, 31, 46, 61, 81, 106] },
];
const LITTLE_LEAGUE_AGE_GROUPS = AGE_GROUPS.slice(0, 4);

function createPitchCountPreset(idPrefix: string, league: string, group: (typeof AGE_GROUPS)[number]): RestRuleSet {
    return restRuleSetSchema.parse({
        id: `${idPrefix}-${group.ages}`,
        name: `${league} ${group.ages}`,
        restRules: group.thresholds.map((minPitches, restDays) => ({ minPitches, restDays })),
        dailyMaxPitches: group.dailyMaxPitches,
        warnsOnThirdDay: true,
        warnsOnSecondGame: true,
    });
}

function createUsssaPreset(ages: string, maxOutsPerDay: number): RestRuleSet {
    return restRuleSetSchema.parse({
        id: `usssa-${ages.toLowerCase()}`,
        name: `USSSA ${ages}`,
        restRules: [],
        inningLimits: { maxOutsPerDay, maxOutsWithoutRest: 9, maxOutsInThreeDays: 24, maxConsecutiveDays: 3 },
    });
}

export const BUILT_IN_RULE_SETS: readonly RestRuleSet[] = [
    ...AGE_GROUPS.map((group) => createPitchCountPreset('pitch-smart', 'Pitch Smart', group)),
    ...LITTLE_LEAGUE_AGE_GROUPS.map((group) => ({
        ...createPitchCountPreset('little-league', 'Little League', group),
        usesLastHitterCount: true,
    })),
    createUsssaPreset('7U-12U', 18),
    createUsssaPreset('13U-14U', 21),
];

/** A null or unknown `ruleSetId` selects the default rules. */
export function getRuleSet({ restRuleSets, settings }: RuleSetSource, ruleSetId: string | null): RuleSet {
    return (
        findRecord(restRuleSets, ruleSetId) ??
        findRecord(BUILT_IN_RULE_SETS, ruleSetId) ?? {
            id: null,
            name: 'Default rules',
            restRules: settings.restRules,
            dailyMaxPitches: null,
            usesLastHitterCount: false,
            warnsOnThirdDay: false,
            warnsOnSecondGame: false,
            inningLimits: null,
        }
    );
}

/** Lists the default rules, the user's rule sets, then the presets. */
export function listRuleSets(database: RuleSetSource): RuleSet[] {
    return [getRuleSet(database, null), ...sortByName(database.restRuleSets), ...BUILT_IN_RULE_SETS];
}

/** Sorts by `minPitches`. Of two rules with the same threshold, only the longer rest remains. */
export function sortRestRules(restRules: readonly RestRule[]): RestRule[] {
    return [...restRules]
        .sort((first, second) => first.minPitches - second.minPitches || first.restDays - second.restDays)
        .filter((rule, index, sortedRules) => rule.minPitches !== sortedRules[index + 1]?.minPitches);
}

/** Applies the rule with the highest `minPitches` that `pitchCount` reaches. `restRules` may be in any order. */
export function getRestDays(restRules: readonly RestRule[], pitchCount: number): number {
    if (pitchCount === 0) return 0;
    return sortRestRules(restRules).findLast(({ minPitches }) => minPitches <= pitchCount)?.restDays ?? 0;
}
