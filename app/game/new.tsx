import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewGameScreen } from '../../src/components/newGame/NewGameScreen';

export default function NewGameRoute(): ReactNode {
    const { opponent = '' } = useLocalSearchParams();
    return <NewGameScreen initialOpponent={String(opponent)} />;
}
