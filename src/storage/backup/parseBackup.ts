import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { COLLECTION_NAMES, createOutingTable, type Database, type OutingLog } from '../../domain/database';
import { settingsSchema, timestampSchema } from '../../domain/model';
import {
    ROW_BATCH_SIZE,
    runTaskWithProgress,
    scaleProgress,
    visitInBatches,
    type ProgressListener,
    type Task,
} from '../../domain/task';
import { isJsonObject, type JsonObject } from '../jsonValues';
import { SCHEMA_VERSION } from '../manifest';
import { BackupError, createSchemaError } from './backupErrors';
import { TRANSFER_FILE_KIND } from './backupFile';
import {
    BACKUP_COLLECTION_NAMES,
    BACKUP_SCHEMAS,
    RECORD_LABELS,
    REQUIRED_COLLECTION_NAMES,
    type BackupCollectionName,
    type BackupRecord,
    type BackupRecords,
} from './backupRecords';
import { completeRecord, normalizeTimestamp } from './completeRecord';
import { describeRecord } from './describeRecord';
import { listImpliedEvents } from './impliedEvents';
import { findIntegrityFault } from './integrityFaults';
import { createLogBuilder } from './outingLogs';

export interface Backup {
    readonly exportedAt: string;
    readonly database: Database;
}

type AnyRecord = BackupRecord<BackupCollectionName>;
type RecordLists<Item> = Readonly<Record<BackupCollectionName, readonly Item[]>>;

const FOREIGN_FILE_TEXT = 'This file isn’t a Moundside backup.';

const headerSchema = z.object({ exportedAt: z.preprocess(normalizeTimestamp, timestampSchema), settings: settingsSchema });

function parseFile(text: string): JsonObject {
    let file: unknown;
    try {
        // `trimStart` also removes a byte order mark.
        file = JSON.parse(text.trimStart());
    } catch {
        throw new BackupError(
            text.includes('"schemaVersion"')
                ? 'This backup is damaged: it was cut short, or edited so that it is no longer valid JSON.'
                : FOREIGN_FILE_TEXT
        );
    }
    if (isJsonObject(file) && file.kind === TRANSFER_FILE_KIND) {
        throw new BackupError('This is one game or one opponent sent from another phone, not a backup. Add it with Import.');
    }
    if (!isJsonObject(file) || file.schemaVersion === undefined) throw new BackupError(FOREIGN_FILE_TEXT);
    if (file.schemaVersion === SCHEMA_VERSION) return file;
    throw new BackupError(
        typeof file.schemaVersion === 'number' && file.schemaVersion > SCHEMA_VERSION
            ? 'This file was made by a newer version of Moundside. Update the app, then try again.'
            : 'This file’s version number isn’t valid.'
    );
}

function getCollection(file: JsonObject, name: BackupCollectionName): readonly unknown[] {
    const collection = file[name] ?? (REQUIRED_COLLECTION_NAMES.includes(name) ? null : []);
    if (Array.isArray(collection)) return collection;
    throw new BackupError(`The file’s ${RECORD_LABELS[name]} list ${collection === null ? 'is missing' : 'can’t be read'}.`);
}

function parseRecord(collections: RecordLists<unknown>, name: BackupCollectionName, index: number, exportedAt: string): AnyRecord {
    const record = collections[name][index];
    const { data } = BACKUP_SCHEMAS[name].safeParse(record);
    if (data) return data;
    const completedRecord = completeRecord(name, record, exportedAt);
    const result = BACKUP_SCHEMAS[name].safeParse(completedRecord);
    if (result.success) return result.data;
    throw createSchemaError(describeRecord(collections, name, index), record, result.error.issues);
}

/** Calls `visitRecord` with every record of every collection. */
function* visitRecords<Item>(
    collections: RecordLists<Item>,
    visitRecord: (name: BackupCollectionName, index: number, record: Item) => void
): Task<void> {
    const recordCount = sumBy(BACKUP_COLLECTION_NAMES, (name) => collections[name].length);
    let start = 0;
    for (const name of BACKUP_COLLECTION_NAMES) {
        const end = start + collections[name].length / recordCount;
        const task = visitInBatches(collections[name], ROW_BATCH_SIZE, (record, index) => visitRecord(name, index, record));
        yield* scaleProgress(task, start, end);
        start = end;
    }
}

function* parseRecords(collections: RecordLists<unknown>, exportedAt: string): Task<BackupRecords> {
    const recordsById = mapValues(collections, () => new Map<string, AnyRecord>());
    yield* visitRecords(collections, (name, index) => {
        const record = parseRecord(collections, name, index, exportedAt);
        if (recordsById[name].has(record.id)) {
            const subject = describeRecord(collections, name, index);
            throw new BackupError(`${subject}: it is a duplicate, with the same id as an earlier ${RECORD_LABELS[name]}.`);
        }
        recordsById[name].set(record.id, record);
    });
    return mapValues(recordsById, (records) => [...records.values()]) as BackupRecords;
}

function checkIntegrity(collections: RecordLists<unknown>, records: BackupRecords): Task<void> {
    return visitRecords<AnyRecord>(records, (name, index, record) => {
        const fault = findIntegrityFault(name, record, records);
        if (fault) throw new BackupError(`${describeRecord(collections, name, index)}: ${fault}.`);
    });
}

function* createParseTask(text: string): Task<Backup> {
    const file = parseFile(text);
    const collections = mapValues(BACKUP_SCHEMAS, (_schema, name) => getCollection(file, name as BackupCollectionName));
    const header = headerSchema.safeParse(file);
    if (!header.success) throw createSchemaError('The file’s date and settings', file, header.error.issues);
    const { exportedAt, settings } = header.data;
    const records = yield* scaleProgress(parseRecords(collections, exportedAt), 0, 0.65);
    yield* scaleProgress(checkIntegrity(collections, records), 0.65, 0.85);

    const outings = [...records.games, ...records.bullpenSessions];
    const gameEvents = file.gameEvents ? records.gameEvents : listImpliedEvents(records, exportedAt);
    const buildLog = createLogBuilder({ ...records, gameEvents }, exportedAt);
    const logs: Record<string, OutingLog> = {};
    const logTask = visitInBatches(outings, 1, (outing) => (logs[outing.id] = buildLog(outing)));
    yield* scaleProgress(logTask, 0.85, 1);
    return {
        exportedAt,
        database: {
            ...pick(records, COLLECTION_NAMES),
            outings: createOutingTable(logs),
            settings: { ...settings, lastBackupAt: exportedAt },
        },
    };
}

/** Validates the whole of a backup file's `text`. Rejects with a `BackupError` at the first fault. */
export function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
    return runTaskWithProgress(createParseTask(text), onProgress);
}
