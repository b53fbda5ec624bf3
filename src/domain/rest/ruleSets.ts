import { findRecord, type Database } from '../database';
import { restRuleSetSchema, type InningLimits, type RestRule, type RestRuleSet } from '../model';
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

export const USSSA_INNING_LIMITS: InningLimits = {
    maxOutsPerDay: 18,
    maxOutsWithoutRest: 9,
    maxOutsInThreeDays: 24,
    maxConsecutiveDays: 3,
};

interface RuleSetPreset {
    readonly league: string;
    readonly ages: string;
    readonly ruleSet: RestRuleSet;
}

/** Pitchers store the id, such as "pitch-smart-9-10", so `league` and `ages` of a released preset must not change. */
function createPreset(league: string, ages: string, rules: Partial<RestRuleSet>): RuleSetPreset {
    const name = `${league} ${ages}`;
    return {
        league,
        ages,
        ruleSet: restRuleSetSchema.parse({ id: name.toLowerCase().replaceAll(' ', '-'), name, restRules: [], ...rules }),
    };
}

function createPitchCountRules({ thresholds, dailyMaxPitches }: (typeof AGE_GROUPS)[number]): Partial<RestRuleSet> {
    const restRules = thresholds.map((minPitches, restDays) => ({ minPitches, restDays }));
    return { restRules, dailyMaxPitches, warnsOnThirdDay: true, warnsOnSecondGame: true };
}

export const RULE_SET_PRESETS: readonly RuleSetPreset[] = [
    ...AGE_GROUPS.map((group) => createPreset('Pitch Smart', group.ages, createPitchCountRules(group))),
    ...LITTLE_LEAGUE_AGE_GROUPS.map((group) =>
        createPreset('Little League', group.ages, { ...createPitchCountRules(group), usesLastHitterCount: true })
    ),
    createPreset('USSSA', '7U-12U', { inningLimits: USSSA_INNING_LIMITS }),
    createPreset('USSSA', '13U-14U', { inningLimits: { ...USSSA_INNING_LIMITS, maxOutsPerDay: 21 } }),
];

export const BUILT_IN_RULE_SETS: readonly RestRuleSet[] = RULE_SET_PRESETS.map(({ ruleSet }) => ruleSet);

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
