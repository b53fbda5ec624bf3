import minBy from 'lodash/minBy';
import { useMemo, type ReactNode } from 'react';
import { COUNT_BUCKET_LABELS, type CountBucket } from '../../domain/count';
import { formatQuantity } from '../../domain/labels';
import { computeBucketProgress, MAX_PRACTICE_SCORE } from '../../domain/practice';
import { useDatabase } from '../../hooks/useStore';
import { buildProgressChart } from '../../reports/practice/progressChart';
import { BarChart } from '../charts';
import { Notice, SectionCard } from '../common';

interface ProgressCardProps {
    onSelectBucket: (bucket: CountBucket) => void;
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
