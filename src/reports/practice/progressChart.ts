import { COUNT_BUCKET_LABELS, type CountBucket } from '../../domain/count';
import { formatQuantity } from '../../domain/labels';
import type { BucketProgress } from '../../domain/practice';
import type { ChartData, ChartPoint } from '../charts';

const AXIS_LABELS: Record<CountBucket, string> = {
    firstPitch: '0-0',
    ahead: '0-1',
    even: '1-1',
    behind: 'Behind',
    threeBalls: '3 ball',
    twoStrikes: '2 strike',
    full: '3-2',
};

function createProgressPoint({ scenarioCount, firstMeanScore, latestMeanScore }: BucketProgress): ChartPoint {
    const firstScore = Math.round(firstMeanScore);
    const value = Math.round(latestMeanScore);
    const trend = value === firstScore ? '' : `, ${value > firstScore ? 'up' : 'down'} from ${firstScore}`;
    return { value, detail: `${formatQuantity(scenarioCount, 'situation')}${trend}` };
}

export function buildProgressChart(progress: readonly BucketProgress[]): ChartData {
    return {
        xAxisLabel: 'Counts',
        yAxisLabel: 'Average of latest scores',
        unit: 'count',
        categories: progress.map(({ bucket }) => ({ label: AXIS_LABELS[bucket], title: COUNT_BUCKET_LABELS[bucket] })),
        series: [{ label: 'Average', points: progress.map(createProgressPoint) }],
    };
}
