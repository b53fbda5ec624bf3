import minBy from 'lodash/minBy';
import { useMemo, type ReactNode } from 'react';
import { COUNT_BUCKET_LABELS, type CountBucket } from '../../domain/count';
import { formatQuantity } from '../../domain/labels';
import { computeBucketProgress, MAX_PRACTICE_SCORE, type BucketProgress } from '../../domain/practice';
import { useDatabase } from '../../hooks/useStore';
import type { ChartData, ChartPoint } from '../../reports/charts';
import { BarChart } from '../charts';
import { Notice, SectionCard } from '../common';

interface ProgressCardProps {
    onSelectBucket: (bucket: CountBucket) => void;
}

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

function buildProgressChart(progress: readonly BucketProgress[]): ChartData {
    return {
        xAxisLabel: 'Counts',
        yAxisLabel: 'Average of latest scores',
        unit: 'count',
        categories: progress.map(({ bucket }) => ({ label: AXIS_LABELS[bucket], title: COUNT_BUCKET_LABELS[bucket] })),
        series: [{ label: 'Average', points: progress.map(createProgressPoint) }],
    };
}

export function ProgressCard({ onSelectBucket }: ProgressCardProps): ReactNode {
    const { practiceAttempts, practiceScenarios } = useDatabase();
    const progress = useMemo(
        () => computeBucketProgress({ practiceAttempts, practiceScenarios }),
        [practiceAttempts, practiceScenarios]
    );
    const chart = useMemo(() => buildProgressChart(progress), [progress]);
    const weakest = minBy(progress, 'latestMeanScore');
    if (!weakest) {
        return (
            <Notice message="Call a pitch and a spot, then see the recommended call and why. Your scores by count appear here." />
        );
    }
    return (
        <SectionCard
            title="Progress by count"
            subtitle={formatQuantity(practiceAttempts.length, 'answer')}
            testID="practice-progress"
        >
            <BarChart chart={chart} height={170} testID="progress-chart" />
            {weakest.latestMeanScore < MAX_PRACTICE_SCORE && (
                <Notice
                    message={`Lowest average: ${COUNT_BUCKET_LABELS[weakest.bucket]}, ${Math.round(weakest.latestMeanScore)}`}
                    action={{ label: 'Work on it', onPress: () => onSelectBucket(weakest.bucket) }}
                />
            )}
        </SectionCard>
    );
}
