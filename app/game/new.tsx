import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewGameScreen } from '../../src/components/newGame/NewGameScreen';

export default function NewGameRoute(): ReactNode {
    const { opponent = '', pitcherId = '' } = useLocalSearchParams();
    return <NewGameScreen presets={{ opponent: String(opponent), startingPitcherId: String(pitcherId) }} />;
}
