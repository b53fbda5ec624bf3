import { formatCount, type Count } from '../../domain/count';
import type { FirstCallRule, ZoneRule } from '../types';

const FIRST_CALL_RULE_TEXTS: Record<FirstCallRule, string> = {
    bestStrikeType: 'At 3-0 the first call is his surest strike, even when another pitch scores higher.',
    reliableType: 'With three balls, a pitch that he has not shown he can land is not called first, even when it scores higher.',
    noBounce: 'With a runner on third, a pitch that could bounce is not called first, even when it scores higher.',
    leagueValue:
        'A spot that does clearly worse across the league in this count is not called first until a player’s own record backs it.',
};

export function describeFirstCallRule(rule: FirstCallRule): string {
    return FIRST_CALL_RULE_TEXTS[rule];
}

/** Returns one sentence on why `rule` excludes a zone at `count`. */
export function describeZoneRule(rule: ZoneRule, count: Count): string {
    if (rule === 'middle') return 'The middle is only for 2-0 and three-ball counts.';
    if (count.balls === 3) return `At ${formatCount(count)} a pitch off the plate is ball four.`;
    if (count.balls === 0 && count.strikes === 1) return 'At 0-1, go off the plate only where this hitter has shown a weakness.';
    return `${formatCount(count)} is too early to go off the plate.`;
}
