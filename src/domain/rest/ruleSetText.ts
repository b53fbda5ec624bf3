import upperFirst from 'lodash/upperFirst';
import { formatPitchQuantity, formatQuantity } from '../labels';
import type { RestRule } from '../model';
import { formatInnings } from './restLabels';
import { sortRestRules, type RuleSet } from './ruleSets';

interface RestRange {
    /** "21–35" or "66+". */
    readonly label: string;
    readonly restDays: number;
}

export function listRestRanges(restRules: readonly RestRule[]): RestRange[] {
    return sortRestRules(restRules).map(({ minPitches, restDays }, index, sortedRules) => {
        const nextRule = sortedRules[index + 1];
        return { label: formatCountRange(minPitches, nextRule ? nextRule.minPitches - 1 : null), restDays };
    });
}

/** A null `max` leaves the range open. */
function formatCountRange(min: number, max: number | null): string {
    if (max === null) return `${min}+`;
    return min === max ? String(min) : `${min}–${max}`;
}

/** One line that tells rule sets apart in a list. */
export function summarizeRuleSet({ restRules, dailyMaxPitches, inningLimits }: RuleSet): string {
    const firstRestRule = sortRestRules(restRules).find(({ restDays }) => restDays > 0);
    const parts = [
        inningLimits && `${formatInnings(inningLimits.maxOutsPerDay)} a day`,
        inningLimits && `a day off after more than ${formatInnings(inningLimits.maxOutsWithoutRest)}`,
        dailyMaxPitches && `${dailyMaxPitches} a day`,
        firstRestRule && `rest from ${formatPitchQuantity(firstRestRule.minPitches)}`,
    ];
    return upperFirst(parts.filter(Boolean).join(', ') || 'no rest days');
}

/** Lists every rule of `ruleSet` besides its pitch tiers. */
export function listRuleSetNotes(ruleSet: RuleSet): string[] {
    const { dailyMaxPitches, inningLimits } = ruleSet;
    return [
        dailyMaxPitches && `At most ${dailyMaxPitches} game pitches a day`,
        ruleSet.usesLastHitterCount && 'Rest follows the count at the first pitch to his last hitter',
        inningLimits && `At most ${formatInnings(inningLimits.maxOutsPerDay)} a day`,
        inningLimits && `More than ${formatInnings(inningLimits.maxOutsWithoutRest)} forces a day off`,
        inningLimits && `At most ${formatInnings(inningLimits.maxOutsInThreeDays)} in any three days`,
        inningLimits && `At most ${formatQuantity(inningLimits.maxConsecutiveDays, 'day')} in a row`,
        ruleSet.warnsOnThirdDay && 'Warns on a third day in a row',
        ruleSet.warnsOnSecondGame && 'Warns on a second game in one day',
    ].filter((note) => typeof note === 'string');
}
