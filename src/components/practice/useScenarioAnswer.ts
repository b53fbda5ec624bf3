import { useMemo, useState } from 'react';
import type { PitchCall, Pitcher, PitchType, PracticeScenario } from '../../domain/model';
import { recommendForScenario, scorePracticeAnswer, type PracticeResult, type RecommendationSet } from '../../engine';
import { useHaptics } from '../../hooks/useHaptics';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { recordAttempt } from '../../state/practice/practiceThunks';

export interface ScoredAnswer extends PracticeResult {
    readonly answer: PitchCall;
}

interface ScenarioAnswer {
    readonly recommendations: RecommendationSet;
    /** The types that the engine scores. */
    readonly types: readonly PitchType[];
    readonly selection: Partial<PitchCall>;
    /** The part of `selection` that a submission found missing. */
    readonly missingPart: keyof PitchCall | null;
    readonly result: ScoredAnswer | null;
    readonly changeSelection: (changes: Partial<PitchCall>) => void;
    /** Scores a complete selection and stores the attempt. */
    readonly submitAnswer: () => void;
}

export function useScenarioAnswer(scenario: PracticeScenario, pitcher: Pitcher | null): ScenarioAnswer {
    const dispatch = useAppDispatch();
    const database = useDatabase();
    const playHaptic = useHaptics();
    const recommendations = useMemo(() => recommendForScenario(database, scenario, pitcher), [database, scenario, pitcher]);
    const types = [...new Set(recommendations.pairs.map((pair) => pair.type))];
    const [selection, setSelection] = useState<Partial<PitchCall>>({ type: types.length === 1 ? types[0] : undefined });
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [result, setResult] = useState<ScoredAnswer | null>(null);
    const { type, zone } = selection;

    function submitAnswer(): void {
        setIsSubmitted(true);
        playHaptic(type && zone ? 'saved' : 'warning');
        if (!type || !zone) return;
        const answer = { type, zone };
        const practiceResult = scorePracticeAnswer(recommendations, answer);
        dispatch(recordAttempt({ scenario, answer, pitcherId: pitcher?.id ?? null, score: practiceResult.score }));
        setResult({ ...practiceResult, answer });
    }

    return {
        recommendations,
        types,
        selection,
        missingPart: (isSubmitted && (['type', 'zone'] as const).find((part) => !selection[part])) || null,
        result,
        changeSelection: (changes) => setSelection({ ...selection, ...changes }),
        submitAnswer,
    };
}
