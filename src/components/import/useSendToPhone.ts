import { useShareExport } from '../../hooks/useShareExport';
import { useAppDispatch } from '../../hooks/useStore';
import { createGameTransferFile, createOpponentTransferFile } from '../../state/imports/transferFileThunks';

/** Both functions open the share sheet with a file for the Import screen of another phone. They never reject. */
interface SendToPhone {
    readonly sendGame: (gameId: string) => Promise<boolean>;
    readonly sendOpponent: (teamName: string) => Promise<boolean>;
}

export function useSendToPhone(): SendToPhone {
    const dispatch = useAppDispatch();
    const { shareFile } = useShareExport();
    return {
        sendGame: (gameId) => shareFile(() => dispatch(createGameTransferFile(gameId))),
        sendOpponent: (teamName) => shareFile(() => dispatch(createOpponentTransferFile(teamName))),
    };
}
