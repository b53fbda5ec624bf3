import { formatPitchQuantity, formatQuantity } from '../../../domain/labels';
import type { Pitch } from '../../../domain/model';
import { formatRate, formatSample, type Rate } from '../../../domain/rate';
import {
    compareRates,
    computeChaseRate,
    computeCommandRate,
    computeFirstPitchStrikeRate,
    computeStrikeRate,
    computeWhiffRate,
} from '../../../domain/statistics';
import { NOTABLE_WEIGHT, type Takeaway, type TakeawayInput } from './takeaway';

interface RateTopic {
    readonly computeRate: (pitches: readonly Pitch[]) => Rate;
    /** States the rate as a fact. */
    readonly describeRate: (rate: Rate) => string;
    readonly higherTitle: string;
    readonly lowerTitle: string;
    /** A common coaching goal, which replaces a missing baseline. */
    readonly goal?: Rate;
    /** The weight of the plain fact, when no comparison is notable. */
    readonly factWeight: number;
}

const MIN_SAMPLE_SIZE = 8;
const MIN_BASELINE_SIZE = 10;
const MIN_DIFFERENCE = 0.05;
const STRIKE_GOAL: Rate = { count: 60, total: 100 };

const RATE_TOPICS: readonly RateTopic[] = [
    {
        computeRate: computeStrikeRate,
        describeRate: ({ count, total }) => `${formatQuantity(count, 'strike')} in ${formatPitchQuantity(total)}`,
        higherTitle: 'Threw strikes more often than usual',
        lowerTitle: 'Threw strikes less often than usual',
        goal: STRIKE_GOAL,
        factWeight: 0.9,
    },
    {
        computeRate: computeFirstPitchStrikeRate,
        describeRate: ({ count, total }) => `Started ${count} of ${formatQuantity(total, 'hitter')} with a strike`,
        higherTitle: 'Got ahead more often than usual',
        lowerTitle: 'Fell behind more often than usual',
        goal: STRIKE_GOAL,
        factWeight: 0.8,
    },
    {
        computeRate: computeWhiffRate,
        describeRate: ({ count, total }) => `Hitters missed on ${count} of ${formatQuantity(total, 'swing')}`,
        higherTitle: 'Missed bats more often than usual',
        lowerTitle: 'Missed bats less often than usual',
        factWeight: 0.6,
    },
    {
        computeRate: computeCommandRate,
        describeRate: ({ count, total }) => `Hit ${count} of ${formatQuantity(total, 'called target')}`,
        higherTitle: 'Hit his spots more often than usual',
        lowerTitle: 'Missed his spots more often than usual',
        factWeight: 0.4,
    },
    {
        computeRate: computeChaseRate,
        describeRate: ({ count, total }) => `Hitters chased ${count} of ${formatPitchQuantity(total)} off the plate`,
        higherTitle: 'Got hitters to chase more than usual',
        lowerTitle: 'Got hitters to chase less than usual',
        factWeight: 0.3,
    },
];

function createRateTakeaway(topic: RateTopic, { pitches, baselinePitches }: TakeawayInput): Takeaway | null {
    const rate = topic.computeRate(pitches);
    if (rate.total === 0) return null;
    const baseline = topic.computeRate(baselinePitches);
    const hasBaseline = baseline.total >= MIN_BASELINE_SIZE;
    const { difference, zScore } = compareRates(rate, hasBaseline ? baseline : (topic.goal ?? rate));
    const isLarge = rate.total >= MIN_SAMPLE_SIZE && Math.abs(difference) >= MIN_DIFFERENCE && Math.abs(zScore) >= NOTABLE_WEIGHT;
    // A rate that is below his own average but still meets the goal is not a fault.
    const meetsGoal = topic.goal !== undefined && compareRates(rate, topic.goal).difference >= 0;
    const isNotable = isLarge && (difference > 0 || !meetsGoal);
    const ranking: Pick<Takeaway, 'tone' | 'weight'> = isNotable
        ? { tone: difference > 0 ? 'positive' : 'negative', weight: Math.abs(zScore) + topic.factWeight }
        : { tone: 'neutral', weight: topic.factWeight };
    const fact = topic.describeRate(rate);
    if (!hasBaseline) {
        const context = topic.goal ? `A common goal is ${formatRate(topic.goal)}.` : 'He has no average to compare with yet.';
        return { ...ranking, title: fact, evidence: `That is ${formatRate(rate)}. ${context}` };
    }
    const comparison = `${formatRate(rate)}, against his usual ${formatRate(baseline)} (${formatSample(baseline)}).`;
    if (!isNotable) return { ...ranking, title: fact, evidence: `That is ${comparison}` };
    return { ...ranking, title: difference > 0 ? topic.higherTitle : topic.lowerTitle, evidence: `${fact}: ${comparison}` };
}

export function listRateTakeaways(input: TakeawayInput): (Takeaway | null)[] {
    return RATE_TOPICS.map((topic) => createRateTakeaway(topic, input));
}
