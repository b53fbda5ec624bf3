import get from 'lodash/get';
import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';
import { formatDay } from '../../domain/calendar';
import { calendarDaySchema } from '../../domain/model';
import { RECORD_LABELS, type BackupCollectionName } from './backupRecords';

/** The collections of a backup file, validated or not. */
type BackupSource = { readonly [Name in BackupCollectionName]?: unknown };

const MAX_QUOTED_LENGTH = 44;

export function quoteValue(value: unknown): string {
    return typeof value === 'string' ? `“${truncate(value, { length: MAX_QUOTED_LENGTH })}”` : String(value);
}

function findReferencedRecord(collection: unknown, record: unknown, fieldName: string): unknown {
    const id: unknown = get(record, fieldName);
    return typeof id === 'string' && Array.isArray(collection) ? collection.find((item) => get(item, 'id') === id) : undefined;
}

function quoteField(record: unknown, fieldName: string): string | undefined {
    const value: unknown = get(record, fieldName);
    return typeof value === 'string' && value.trim() !== '' ? quoteValue(value) : undefined;
}

/** Lists what a user would recognise `record` by: its own name, or its game, or its player. */
function listIdentifyingTexts(source: BackupSource, record: unknown): (string | undefined)[] {
    const appearance = findReferencedRecord(source.plateAppearances, record, 'paId') ?? record;
    const outing =
        findReferencedRecord(source.games, appearance, 'gameId') ??
        findReferencedRecord(source.bullpenSessions, record, 'bullpenSessionId') ??
        record;
    const player =
        findReferencedRecord(source.hitters, record, 'hitterId') ?? findReferencedRecord(source.pitchers, record, 'pitcherId');
    const opponent = quoteField(outing, 'opponent');
    const day = calendarDaySchema.safeParse(get(outing, 'date')).data;
    return [
        quoteField(record, 'name') ?? quoteField(record, 'title') ?? (opponent && `vs ${opponent}`) ?? quoteField(player, 'name'),
        day && formatDay(day, 'long'),
    ];
}

/** Names the record at `index` of collection `name`, as the subject of a sentence: "Pitch 12 (vs “Owls”, Jan 7, 2027)". */
export function describeRecord(source: BackupSource, name: BackupCollectionName, index: number): string {
    const details = listIdentifyingTexts(source, get(source[name], index)).filter(Boolean).join(', ');
    return `${upperFirst(RECORD_LABELS[name])} ${index + 1}${details && ` (${details})`}`;
}
