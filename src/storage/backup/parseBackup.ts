import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { COLLECTION_NAMES, createOutingTable, type Database, type OutingLog } from '../../domain/database';
import { settingsSchema, timestampSchema } from '../../domain/model';
import { isJsonObject, type JsonObject } from '../jsonValues';
import { SCHEMA_VERSION } from '../manifest';
import type { ProgressListener } from '../progress';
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
type ItemVisitor = <Item>(items: readonly Item[], visitItem: (item: Item, index: number) => void, weight?: number) => Promise<void>;

/** The work between two progress reports, in units of one integrity check. */
const BATCH_WEIGHT = 4000;
const SCHEMA_CHECK_WEIGHT = 4;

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

function parseRecord(file: JsonObject, name: BackupCollectionName, index: number, exportedAt: string): AnyRecord {
    const record = getCollection(file, name)[index];
    const { data } = BACKUP_SCHEMAS[name].safeParse(record);
    if (data) return data;
    const completedRecord = completeRecord(name, record, exportedAt);
    const result = BACKUP_SCHEMAS[name].safeParse(completedRecord);
    if (result.success) return result.data;
    throw createSchemaError(describeRecord(file, name, index), record, result.error.issues);
}

/** Returns a `forEach` that reports its share of `totalWeight` after each batch. */
function createItemVisitor(totalWeight: number, onProgress?: ProgressListener): ItemVisitor {
    let completedWeight = 0;
    let reportedWeight = 0;
    return async (items, visitItem, weight = 1) => {
        for (const [index, item] of items.entries()) {
            visitItem(item, index);
            completedWeight += weight;
            if (completedWeight - reportedWeight < BATCH_WEIGHT) continue;
            reportedWeight = completedWeight;
            await onProgress?.(Math.min(1, completedWeight / totalWeight));
        }
    };
}

async function parseRecords(file: JsonObject, exportedAt: string, visitItems: ItemVisitor): Promise<BackupRecords> {
    const collections: Partial<Record<BackupCollectionName, AnyRecord[]>> = {};
    for (const name of BACKUP_COLLECTION_NAMES) {
        const recordsById = new Map<string, AnyRecord>();
        const addRecord = (_value: unknown, index: number): void => {
            const record = parseRecord(file, name, index, exportedAt);
            if (recordsById.has(record.id)) {
                const subject = describeRecord(file, name, index);
                throw new BackupError(`${subject}: it is a duplicate, with the same id as an earlier ${RECORD_LABELS[name]}.`);
            }
            recordsById.set(record.id, record);
        };
        await visitItems(getCollection(file, name), addRecord, SCHEMA_CHECK_WEIGHT);
        collections[name] = [...recordsById.values()];
    }
    return collections as BackupRecords;
}

/** Validates the whole of a backup file's `text`. Rejects with a `BackupError` at the first fault. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
    const file = parseFile(text);
    const recordCount = sumBy(BACKUP_COLLECTION_NAMES, (name) => getCollection(file, name).length);
    const header = headerSchema.safeParse(file);
    if (!header.success) throw createSchemaError('The file’s date and settings', file, header.error.issues);
    const { exportedAt, settings } = header.data;
    const visitItems = createItemVisitor(recordCount * (SCHEMA_CHECK_WEIGHT + 2), onProgress);

    const records = await parseRecords(file, exportedAt, visitItems);
    for (const name of BACKUP_COLLECTION_NAMES) {
        await visitItems<AnyRecord>(records[name], (record, index) => {
            const fault = findIntegrityFault(name, record, records);
            if (fault) throw new BackupError(`${describeRecord(file, name, index)}: ${fault}.`);
        });
    }

    const outings = [...records.games, ...records.bullpenSessions];
    const gameEvents = file.gameEvents ? records.gameEvents : listImpliedEvents(records, exportedAt);
    const buildLog = createLogBuilder({ ...records, gameEvents }, exportedAt);
    const logs: Record<string, OutingLog> = {};
    await visitItems(outings, (outing) => (logs[outing.id] = buildLog(outing)), recordCount / outings.length);
    return {
        exportedAt,
        database: {
            ...pick(records, COLLECTION_NAMES),
            outings: createOutingTable(logs),
            settings: { ...settings, lastBackupAt: exportedAt },
        },
    };
}
