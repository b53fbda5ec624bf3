import { z } from 'zod';
import type { ProgressListener } from '../../domain/task';
import { ImportError } from '../../importers/ImportError';
import { assertFileSize, openFileText, type ImportDocument } from '../../importers/openText';
import type { PickedFile } from '../../services/types';
import { BackupError, parseBackup, TRANSFER_FILE_KIND } from '../../storage/backup';

const envelopeSchema = z.object({ kind: z.unknown(), records: z.unknown(), schemaVersion: z.unknown() }).partial();

async function openTransfer(text: string, onProgress?: ProgressListener): Promise<ImportDocument> {
    try {
        const { kind, records = null, schemaVersion } = envelopeSchema.parse(JSON.parse(text));
        if (kind === TRANSFER_FILE_KIND) {
            const { database } = await parseBackup(JSON.stringify(records), onProgress);
            return { kind: 'transfer', formatName: 'From another phone', records: database };
        }
        throw new ImportError(
            schemaVersion === undefined
                ? 'This file was not sent from Moundside. Choose a CSV file, or a game or opponent from another phone.'
                : 'This is a full backup, which replaces everything on a phone. Restore it from Settings.'
        );
    } catch (error) {
        if (error instanceof SyntaxError)
            throw new ImportError('This file is damaged or was cut short. Ask for it to be sent again.');
        throw error instanceof BackupError ? new ImportError(error.message) : error;
    }
}

/** Reads and recognises `file`. Rejects with an `ImportError` when its size or content rules it out. */
export async function openImportFile(file: PickedFile, onProgress?: ProgressListener): Promise<ImportDocument> {
    assertFileSize(file.sizeBytes);
    const text = new TextDecoder().decode(await file.readBytes());
    return /^\s*\{/.test(text) ? openTransfer(text, onProgress) : openFileText(text);
}
