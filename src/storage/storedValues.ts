import { COLLECTION_NAMES, getAllOutingLogs, getOtherOutingLogs, type Database, type OutingTable } from '../domain/database';

export const OUTING_NAME_PREFIX = 'outing/';
export const ROOT_VALUE_NAMES = [...COLLECTION_NAMES, 'settings'] as const;

/** Android cannot read back a value over about 2 MB, and one UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_PART_LENGTH = 600_000;

function listChangedOutingIds(previous: OutingTable, next: OutingTable): string[] {
    if (previous === next) return [];
    if (next.head && getOtherOutingLogs(previous, next.head.outingId) === next.base) return [next.head.outingId];
    const previousLogs = getAllOutingLogs(previous);
    const nextLogs = getAllOutingLogs(next);
    return Object.keys({ ...previousLogs, ...nextLogs }).filter((outingId) => previousLogs[outingId] !== nextLogs[outingId]);
}

/** Compares by identity, in constant time when only the most recently written outing differs. */
export function listChangedValueNames(previous: Database, next: Database): string[] {
    return [
        ...ROOT_VALUE_NAMES.filter((name) => previous[name] !== next[name]),
        ...listChangedOutingIds(previous.outings, next.outings).map((outingId) => OUTING_NAME_PREFIX + outingId),
    ];
}

function findValue(database: Database, name: string): unknown {
    if (!name.startsWith(OUTING_NAME_PREFIX)) return database[name as keyof Database];
    const { base, head } = database.outings;
    const outingId = name.slice(OUTING_NAME_PREFIX.length);
    return head?.outingId === outingId ? head.log : base[outingId];
}

/** Returns the JSON of value `name`, split into storable parts. A removed outing has no parts. */
export function serializeValue(database: Database, name: string): string[] {
    const json = JSON.stringify(findValue(database, name)) ?? '';
    const parts: string[] = [];
    for (let start = 0; start < json.length;) {
        // A surrogate pair must stay in one part, or UTF-8 encoding replaces both halves.
        const end = start + MAX_PART_LENGTH + Number((json.codePointAt(start + MAX_PART_LENGTH - 1) ?? 0) > 0xffff);
        parts.push(json.slice(start, end));
        start = end;
    }
    return parts;
}
