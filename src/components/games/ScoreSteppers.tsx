import type { ReactNode } from 'react';
import type { GameScore } from '../../domain/game';
import { Stepper } from '../common';

interface ScoreSteppersProps {
    opponent: string;
    score: GameScore;
    onChange: (changes: Partial<GameScore>) => void;
}

const MAX_RUNS = 99;

export function ScoreSteppers({ opponent, score, onChange }: ScoreSteppersProps): ReactNode {
    return (
        <>
            <Stepper
                label="Us"
                value={score.ourRuns}
                max={MAX_RUNS}
                onChange={(ourRuns) => onChange({ ourRuns })}
                testID="our-runs"
            />
            <Stepper
                label={opponent}
                value={score.theirRuns}
                max={MAX_RUNS}
                onChange={(theirRuns) => onChange({ theirRuns })}
                testID="their-runs"
            />
        </>
    );
}
