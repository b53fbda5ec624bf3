import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { findRecord, getOutingLog, type Database } from '../../domain/database';
import {
    getBatterSide,
    getCurrentHitterId,
    getCurrentHitterName,
    getGameReplay,
    listChartedAppearances,
    type ChartedAppearance,
    type GameCommand,
    type GameReplay,
} from '../../domain/game';
import type { Game, Hitter, Pitcher, Side } from '../../domain/model';
import { useHaptics } from '../../hooks/useHaptics';
import { useAppDispatch } from '../../hooks/useStore';
import { recordGameEntry } from '../../state/games/gameThunks';
import type { RootState } from '../../state/store';

/** The active game as every part of Live Tracking reads and changes it. */
export interface LiveGame extends GameReplay {
    readonly database: Database;
    readonly game: Game;
    readonly pitcher: Pitcher;
    /** Undefined until the first pitch to a hitter who is not in the lineup. */
    readonly hitter: Hitter | undefined;
    readonly hitterName: string;
    readonly batterSide: Side;
    readonly appearances: readonly ChartedAppearance[];
    readonly openAppearance: ChartedAppearance | undefined;
    readonly runCommand: (command: GameCommand) => void;
}

/** The result keeps its identity until the database changes, so a tap that saves nothing skips the memoised panels. */
export function useLiveGame(database: Database, game: Game, pitcher: Pitcher): LiveGame {
    const store = useStore<RootState>();
    const dispatch = useAppDispatch();
    const playHaptic = useHaptics();
    return useMemo(() => {
        const log = getOutingLog(database.outings, game.id);
        const { state, steps } = getGameReplay(database, game);
        const appearances = listChartedAppearances(log);

        function runCommand(command: GameCommand): void {
            // A command describes the rendered state. A second press that arrives before the next render is a duplicate.
            if (getOutingLog(store.getState().outings, game.id) !== log) return;
            dispatch(recordGameEntry({ gameId: game.id, command }));
            playHaptic('saved');
        }

        return {
            database,
            game,
            state,
            steps,
            pitcher,
            hitter: findRecord(database.hitters, getCurrentHitterId(state.order)),
            hitterName: getCurrentHitterName(database, state),
            batterSide: getBatterSide(database, state),
            appearances,
            openAppearance: appearances.findLast(({ appearance }) => appearance === state.openAppearance),
            runCommand,
        };
    }, [database, dispatch, game, pitcher, playHaptic, store]);
}
