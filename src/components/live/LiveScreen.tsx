import { useMemo, useState, type ReactNode } from 'react';
import { findRecord } from '../../domain/database';
import { getGameReplay } from '../../domain/game';
import type { Game } from '../../domain/model';
import { getLiveRecommendations } from '../../engine';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { endGame, recordGameEntry } from '../../state/games/gameThunks';
import { AppButton, EmptyState, Screen } from '../common';
import { LiveTracking } from './LiveTracking';
import { RelieverPicker } from './RelieverPicker';

interface LiveScreenProps {
    game: Game;
}

/** Shows Live Tracking, or asks for a pitcher when the game has none because he was deleted or a backup names none. */
export function LiveScreen({ game }: LiveScreenProps): ReactNode {
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { state } = getGameReplay(database, game);
    const pitcher = findRecord(database.pitchers, state.pitcherId);
    const recommendations = useMemo(() => getLiveRecommendations(database, game), [database, game]);
    if (pitcher && recommendations)
        return <LiveTracking database={database} game={game} pitcher={pitcher} recommendations={recommendations} />;
    return (
        <Screen title={`vs ${game.opponent}`}>
            <EmptyState
                icon="account-question-outline"
                title="Nobody is on the mound"
                message="Choose who is pitching to keep charting."
                action={{ label: 'Choose pitcher', onPress: () => setIsPickerOpen(true) }}
            >
                <AppButton label="End game" mode="text" onPress={() => dispatch(endGame({ gameId: game.id, score: state }))} />
            </EmptyState>
            {isPickerOpen && (
                <RelieverPicker
                    state={state}
                    onSelect={(pitcherId) =>
                        dispatch(recordGameEntry({ gameId: game.id, command: { kind: 'changePitcher', pitcherId } }))
                    }
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
}
