import { useStore } from 'react-redux';
import { getRecord, type Database } from '../../domain/database';
import { useServices } from '../../hooks/useServices';
import { useShareExport } from '../../hooks/useShareExport';
import { selectGameTransfer, selectOpponentTransfer } from '../../importers/transfer/selectTransfer';
import { createFileName } from '../../reports/fileNames';
import type { TextFile } from '../../services/types';
import { serializeTransfer } from '../../state/imports/importFiles';
import { selectDatabase } from '../../state/selectDatabase';
import type { RootState } from '../../state/store';

/** Both functions open the share sheet with a file for the Import screen of another phone. They never reject. */
interface SendToPhone {
    readonly sendGame: (gameId: string) => Promise<boolean>;
    readonly sendOpponent: (teamName: string) => Promise<boolean>;
}

export function useSendToPhone(): SendToPhone {
    const store = useStore<RootState>();
    const { clock } = useServices();
    const { shareFile } = useShareExport();

    function createTransferFile(records: Database, fileNameParts: readonly string[]): TextFile {
        const content = serializeTransfer(records, clock.getNow().toISOString());
        return { fileName: createFileName(fileNameParts, 'json'), mimeType: 'application/json', content };
    }

    return {
        sendGame: (gameId) =>
            shareFile(() => {
                const records = selectGameTransfer(selectDatabase(store.getState()), gameId);
                const { date, opponent } = getRecord(records.games, gameId);
                return createTransferFile(records, ['Game', date, `vs ${opponent}`]);
            }),
        sendOpponent: (teamName) =>
            shareFile(() =>
                createTransferFile(selectOpponentTransfer(selectDatabase(store.getState()), teamName), ['Scouting', teamName])
            ),
    };
}
