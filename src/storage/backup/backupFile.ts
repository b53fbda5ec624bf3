import omit from 'lodash/omit';
import { COLLECTION_NAMES, getOutingLog, type Database } from '../../domain/database';
import { SCHEMA_VERSION } from '../manifest';

export const MAX_BACKUP_MEGABYTES = 150;

/** The `kind` of a phone-to-phone file, which wraps a partial backup and must never be restored as a whole one. */
export const TRANSFER_FILE_KIND = 'moundside.transfer';

/**
 * Returns the backup file of `database`. Only the logs of its games and bullpen sessions are included.
 * `Settings.lastBackupAt` is omitted because `exportedAt` holds the same value.
 */
export function serializeBackup(database: Database, exportedAt: string): string {
    const logs = [...database.games, ...database.bullpenSessions].map(({ id }) => getOutingLog(database.outings, id));
    return JSON.stringify({
        schemaVersion: SCHEMA_VERSION,
        exportedAt,
        ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, database[name]])),
        plateAppearances: logs.flatMap((log) => log.plateAppearances),
        pitches: logs.flatMap((log) => log.pitches),
        gameEvents: logs.flatMap((log) => log.events),
        settings: omit(database.settings, 'lastBackupAt'),
    });
}

/** Wraps a backup of `records`, so that Restore refuses the file instead of replacing a season with it. */
export function serializeTransfer(records: Database, exportedAt: string): string {
    return `{"kind":"${TRANSFER_FILE_KIND}","records":${serializeBackup(records, exportedAt)}}`;
}
