import { toCalendarDay } from '../../domain/calendar';
import type { ProgressListener } from '../../domain/task';
import { createJsonFile } from '../../reports/fileNames';
import type { PickedFile, TextFile } from '../../services/types';
import { BackupError, MAX_BACKUP_MEGABYTES, parseBackup, serializeBackup, type Backup } from '../../storage/backup';
import { serializeRawData } from '../../storage/rawData';
import { selectDatabase } from '../selectDatabase';
import type { AppThunk } from '../store';

const BYTES_PER_MEGABYTE = 1_000_000;

export function createBackupFile(instant: Date): AppThunk<TextFile> {
    return (_dispatch, getState) =>
        createJsonFile(['Backup', toCalendarDay(instant)], serializeBackup(selectDatabase(getState()), instant.toISOString()));
}

export function createRawDataFile(): AppThunk<Promise<TextFile>> {
    return async (_dispatch, _getState, { storage, clock }) => {
        const instant = clock.getNow();
        return createJsonFile(['Raw data', toCalendarDay(instant)], await serializeRawData(storage, instant.toISOString()));
    };
}

/** Rejects with a `BackupError` when `file` is invalid. An oversized file is not read. */
export async function readBackupFile(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
    const megabytes = Math.ceil(file.sizeBytes / BYTES_PER_MEGABYTE);
    if (megabytes > MAX_BACKUP_MEGABYTES) {
        throw new BackupError(`This file is too large: ${megabytes} MB. A backup can be ${MAX_BACKUP_MEGABYTES} MB at most.`);
    }
    const bytes = await file.readBytes();
    let text: string;
    try {
        text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new BackupError('This file isn’t a Moundside backup, or it was saved again as something other than UTF-8 text.');
    }
    return parseBackup(text, onProgress);
}
