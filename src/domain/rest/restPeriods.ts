import maxBy from 'lodash/maxBy';
import { addCalendarDays } from '../calendar';
import { formatPitchQuantity, formatQuantity } from '../labels';
import type { CalendarDay, InningLimits } from '../model';
import type { DayTotals } from './dayWorkload';
import { formatInnings } from './restLabels';
import { getRestDays, type RuleSet } from './ruleSets';

interface RestRequirement {
    readonly restDays: number;
    /** What he threw, in the user's words: "40 pitches". */
    readonly cause: string;
}

/** The rest that the work done up to and including `date` requires. */
export interface RestPeriod extends RestRequirement {
    readonly date: CalendarDay;
    readonly availableOn: CalendarDay;
}

function getPitchRequirement({ restRules }: RuleSet, { pitchCount, restPitchCount }: DayTotals): RestRequirement {
    const lastHitterNote = restPitchCount < pitchCount ? ` (${restPitchCount} at his last hitter)` : '';
    return { restDays: getRestDays(restRules, restPitchCount), cause: `${formatPitchQuantity(pitchCount)}${lastHitterNote}` };
}

/** `days[n]` holds the totals of the nth day before the day whose requirements are listed. */
function listInningRequirements(limits: InningLimits, days: readonly DayTotals[]): RestRequirement[] {
    const [outCount = 0, previousOutCount = 0] = days.map((totals) => totals.outCount);
    const twoDayOutCount = outCount + previousOutCount;
    const gameDayCount = days.slice(0, limits.maxConsecutiveDays).filter(({ gameCount }) => gameCount > 0).length;
    return [
        outCount >= limits.maxOutsInThreeDays && { restDays: 2, cause: formatInnings(outCount) },
        outCount > limits.maxOutsWithoutRest && { restDays: 1, cause: formatInnings(outCount) },
        twoDayOutCount >= limits.maxOutsInThreeDays && {
            restDays: 1,
            cause: `${formatInnings(twoDayOutCount)} in two days, ending`,
        },
        gameDayCount === limits.maxConsecutiveDays && {
            restDays: 1,
            cause: `${formatQuantity(gameDayCount, 'day')} in a row, ending`,
        },
    ].filter((requirement) => requirement !== false);
}

/** Returns how many earlier days can affect a day's status under `ruleSet`. */
export function getLookbackDayCount({ restRules, inningLimits }: RuleSet): number {
    return Math.max(2, inningLimits?.maxConsecutiveDays ?? 0, maxBy(restRules, 'restDays')?.restDays ?? 0);
}

/** Returns the period that ends last, or null when he threw on none of `days`, which are consecutive and latest first. */
export function findLatestRestPeriod(ruleSet: RuleSet, days: readonly DayTotals[]): RestPeriod | null {
    const periods = days.flatMap((totals, index) => {
        if (totals.pitchCount + totals.outCount === 0) return [];
        const inningRequirements = ruleSet.inningLimits ? listInningRequirements(ruleSet.inningLimits, days.slice(index)) : [];
        return [getPitchRequirement(ruleSet, totals), ...inningRequirements].map((requirement) => ({
            ...requirement,
            date: totals.date,
            availableOn: addCalendarDays(totals.date, requirement.restDays + 1),
        }));
    });
    // `maxBy` keeps the first maximum, so reversing selects the earliest start among periods that end together.
    return maxBy(periods.reverse(), 'availableOn') ?? null;
}
