import { useRouter } from 'expo-router';
import { useAppDispatch } from '../../hooks/useStore';
import { savePitchScenario } from '../../state/practice/practiceThunks';
import { getScenarioHref } from './scenarioHref';

/** Returns a function that stores the situation before a game pitch and opens it with that pitcher's arsenal. */
export function usePracticePitch(): (gameId: string, pitchId: string) => void {
    const router = useRouter();
    const dispatch = useAppDispatch();
    return (gameId, pitchId) => {
        const { scenarioId, pitcherId } = dispatch(savePitchScenario({ gameId, pitchId }));
        router.push(getScenarioHref(scenarioId, pitcherId));
    };
}
