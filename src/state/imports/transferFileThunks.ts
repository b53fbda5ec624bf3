import { getRecord } from '../../domain/database';
import { selectGameTransfer, selectOpponentTransfer } from '../../importers/transfer/selectTransfer';
import { createJsonFile } from '../../reports/fileNames';
import { listGameFileNameParts } from '../../reports/game/gamePdf';
import type { TextFile } from '../../services/types';
import { serializeTransfer } from '../../storage/backup';
import { selectDatabase } from '../selectDatabase';
import type { AppThunk } from '../store';

export function createGameTransferFile(gameId: string): AppThunk<TextFile> {
    return (_dispatch, getState, { clock }) => {
        const records = selectGameTransfer(selectDatabase(getState()), gameId);
        const content = serializeTransfer(records, clock.getNow().toISOString());
        return createJsonFile(listGameFileNameParts(getRecord(records.games, gameId)), content);
    };
}

export function createOpponentTransferFile(teamName: string): AppThunk<TextFile> {
    return (_dispatch, getState, { clock }) => {
        const records = selectOpponentTransfer(selectDatabase(getState()), teamName);
        return createJsonFile(['Scouting', teamName], serializeTransfer(records, clock.getNow().toISOString()));
    };
}
