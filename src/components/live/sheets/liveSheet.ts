import type { GameCommand } from '../../../domain/game';
import type { LiveGame } from '../useLiveGame';
import type { PitchEntry } from '../usePitchEntry';

export type LiveSheetName =
    | 'menu'
    | 'pitcher'
    | 'changePitcher'
    | 'hitter'
    | 'pinchHitter'
    | 'nextHitter'
    | 'battingOrder'
    | 'runners'
    | 'scoreboard'
    | 'noPitch'
    | 'catchUp'
    | 'velocity'
    | 'resume'
    | 'endGame';

export type OpenSheet = (name: LiveSheetName) => void;

export interface LiveSheetProps {
    live: LiveGame;
    entry: PitchEntry;
    /** Replaces this sheet with another. */
    openSheet: OpenSheet;
    /** Replaces this sheet with the explanation of a recommendation. */
    onExplain: (callIndex: number) => void;
    /** Runs `command` and closes the sheet. */
    onSubmit: (command: GameCommand) => void;
    onClose: () => void;
}
