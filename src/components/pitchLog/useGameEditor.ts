import { useMemo } from 'react';
import { createGameDraft, type GameDraft } from '../../domain/game';
import type { GameEdit } from '../../domain/gameEditing';
import type { Game } from '../../domain/model';
import { useHaptics } from '../../hooks/useHaptics';
import { useAppDispatch, useDatabase } from '../../hooks/useStore';
import { editGame } from '../../state/games/gameEditThunks';

export interface GameEditor extends GameDraft {
    /** Applies `edits` as one undoable action that `label` names to the user. */
    readonly applyEdits: (label: string, edits: readonly GameEdit[]) => void;
}

export function useGameEditor({ id: gameId }: Game): GameEditor {
    const database = useDatabase();
    const dispatch = useAppDispatch();
    const playHaptic = useHaptics();
    return useMemo(() => {
        const draft = createGameDraft(database, gameId);
        return {
            ...draft,
            applyEdits: (label, edits) => {
                dispatch(editGame({ gameId, label, edits }, draft.log));
                playHaptic('saved');
            },
        };
    }, [database, gameId, dispatch, playHaptic]);
}
