import range from 'lodash/range';
import { addCalendarDays } from '../calendar';
import { formatQuantity } from '../labels';
import type { CalendarDay } from '../model';
import { estimateOutCount, type Workload } from './outingWorkloads';
import { formatNearbyDay } from './restLabels';
import { computeRestStatus, replaceCurrentOutings, type RestContext, type RestStatus } from './restStatus';

/** Work that he has not done yet. */
export type ProjectedWork = Pick<Workload, 'kind' | 'pitchCount' | 'outCount'>;

/** The least additional work that delays his return to `availableOn`. */
export interface RestTier extends ProjectedWork {
    readonly availableOn: CalendarDay;
}

/** Adds `work` to the outings of `date`. Every projected pitch counts, as if each were the first to a new hitter. */
export function addProjectedWork(context: RestContext, date: CalendarDay, work: ProjectedWork): RestContext {
    const workload: Workload = { ...work, lastHitterPitchCount: work.pitchCount, outingId: null };
    if (date === context.currentDay.date) return replaceCurrentOutings(context, [...context.currentDay.outings, workload]);
    const earlierDays = context.earlierDays.map((day) => (day.date === date ? { date, outings: [...day.outings, workload] } : day));
    return { ...context, earlierDays };
}

/** Lists, in ascending order, the amounts of additional work at which the required rest can change. */
function listThresholds(
    { ruleSet }: RestContext,
    { totals }: RestStatus,
    kind: Workload['kind'],
    unit: 'pitch' | 'out'
): ProjectedWork[] {
    if (unit === 'out') {
        const maxOutCount = kind === 'game' && ruleSet.inningLimits ? ruleSet.inningLimits.maxOutsWithoutRest + 1 : 0;
        return range(1, maxOutCount - totals.outCount + 1, 1).map((outCount) => ({ kind, pitchCount: 0, outCount }));
    }
    // More game pitches mean a new last hitter, which ends the exemption for the current one.
    const baseCount = kind === 'game' ? totals.pitchCount : totals.restPitchCount;
    return ruleSet.restRules
        .filter(({ minPitches }) => minPitches > totals.restPitchCount || totals.pitchCount === 0)
        .map(({ minPitches }) => ({ kind, pitchCount: Math.max(1, minPitches - baseCount), outCount: 0 }))
        .sort((first, second) => first.pitchCount - second.pitchCount);
}

/** Lists the tiers that he has yet to reach on the day of `context`, nearest first. `status` is the status of `context`. */
export function listRestTiers(context: RestContext, status: RestStatus, kind: Workload['kind'], unit: 'pitch' | 'out'): RestTier[] {
    const nextDay = addCalendarDays(status.day, 1);
    const tiers: RestTier[] = [];
    for (const work of listThresholds(context, status, kind, unit)) {
        const { availableOn } = computeRestStatus(addProjectedWork(context, status.day, work));
        if (availableOn > nextDay && availableOn > (tiers.at(-1) ?? status).availableOn) tiers.push({ ...work, availableOn });
    }
    return tiers;
}

function describeTierDistance({ ruleSet }: RestContext, { kind, pitchCount, outCount }: RestTier): string {
    if (outCount > 0) return formatQuantity(outCount, 'more out');
    return kind === 'game' && ruleSet.usesLastHitterCount && pitchCount === 1 ? 'New hitter' : `${pitchCount} more`;
}

interface NextTierTexts {
    /** "3 more and he is out until Friday". */
    readonly text: string;
    /** "3 more: out until Fri". */
    readonly shortText: string;
}

/** Describes the next rest tier, or his return date when no tier remains. */
export function describeNextTier(context: RestContext, status: RestStatus, kind: Workload['kind']): NextTierTexts {
    const [pitchTier] = listRestTiers(context, status, kind, 'pitch');
    const [outTier] = listRestTiers(context, status, kind, 'out');
    const tier = outTier && (!pitchTier || outTier.outCount < estimateOutCount(pitchTier.pitchCount)) ? outTier : pitchTier;
    if (!tier && status.level !== 'resting') {
        const text = context.ruleSet.inningLimits ? 'Rest counts game innings only' : 'No rest day needed';
        return { text, shortText: text };
    }
    const { availableOn } = tier ?? status;
    const dayText = formatNearbyDay(availableOn, status.day);
    const shortDayText = formatNearbyDay(availableOn, status.day, 'shortWeekday');
    if (!tier) return { text: `After today he is out until ${dayText}`, shortText: `Out until ${shortDayText}` };
    const distance = describeTierDistance(context, tier);
    return { text: `${distance} and he is out until ${dayText}`, shortText: `${distance}: out until ${shortDayText}` };
}
