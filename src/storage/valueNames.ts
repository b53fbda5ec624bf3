import { COLLECTION_NAMES, getAllOutingLogs, getOtherOutingLogs, type Database, type OutingTable } from '../domain/database';

const OUTING_NAME_PREFIX = 'outing/';
const ROOT_VALUE_NAMES = [...COLLECTION_NAMES, 'settings'] as const;

export function getOutingValueName(outingId: string): string {
    return OUTING_NAME_PREFIX + outingId;
}

/** Returns null when `name` is that of a collection or of the settings. */
export function parseOutingId(name: string): string | null {
    return name.startsWith(OUTING_NAME_PREFIX) ? name.slice(OUTING_NAME_PREFIX.length) : null;
}

function listChangedOutingIds(previous: OutingTable, next: OutingTable): string[] {
    if (previous === next) return [];
    if (next.head && getOtherOutingLogs(previous, next.head.outingId) === next.base) return [next.head.outingId];
    const previousLogs = getAllOutingLogs(previous);
    const nextLogs = getAllOutingLogs(next);
    return Object.keys({ ...previousLogs, ...nextLogs }).filter((outingId) => previousLogs[outingId] !== nextLogs[outingId]);
}

export function listValueNames(database: Database): string[] {
    return [...ROOT_VALUE_NAMES, ...Object.keys(getAllOutingLogs(database.outings)).map(getOutingValueName)];
}

/** Compares by identity, in constant time when only the most recently written outing differs. */
export function listChangedValueNames(previous: Database, next: Database): string[] {
    return [
        ...ROOT_VALUE_NAMES.filter((name) => previous[name] !== next[name]),
        ...listChangedOutingIds(previous.outings, next.outings).map(getOutingValueName),
    ];
}

/** Returns undefined for an outing that has no log. */
export function findValue(database: Database, name: string): object | undefined {
    const outingId = parseOutingId(name);
    if (outingId === null) return database[name as keyof Database];
    const { base, head } = database.outings;
    return head?.outingId === outingId ? head.log : base[outingId];
}
