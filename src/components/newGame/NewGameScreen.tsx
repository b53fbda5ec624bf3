import { useRouter } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { findActiveGame } from '../../domain/game';
import type { GameSetupPresets } from '../../domain/roster';
import { useDatabase } from '../../hooks/useStore';
import { AppButton, Columns, Notice, Screen } from '../common';
import { GameDetailsCard } from './GameDetailsCard';
import { LineupCard } from './LineupCard';
import { useNewGameForm } from './useNewGameForm';

interface NewGameScreenProps {
    presets: GameSetupPresets;
}

export function NewGameScreen({ presets }: NewGameScreenProps): ReactNode {
    const router = useRouter();
    const activeGame = findActiveGame(useDatabase().games);
    const scrollRef = useRef<ScrollViewInstance>(null);
    const { control, lineupEditor, submitForm } = useNewGameForm(presets, () => scrollRef.current?.scrollTo({ y: 0 }));
    return (
        <Screen
            title="New Game"
            width="wide"
            scrollRef={scrollRef}
            footer={<AppButton label="Start game" icon="play" onPress={submitForm} testID="start-game-button" />}
        >
            {activeGame && (
                <Notice
                    message={`The game vs ${activeGame.opponent} is still in progress.`}
                    action={{ label: 'Resume', onPress: () => router.replace(`/game/${activeGame.id}/live`) }}
                />
            )}
            <Columns
                first={<GameDetailsCard control={control} lineupEditor={lineupEditor} />}
                second={<LineupCard editor={lineupEditor} onDraftMoved={() => scrollRef.current?.scrollToEnd()} />}
            />
        </Screen>
    );
}
