import { COLLECTION_NAMES, findOutingLog, getAllOutingLogs, type Database, type OutingTable } from '../domain/database';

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
    const candidateLogs =
        previous.base === next.base
            ? { ...previous.recent, ...next.recent }
            : { ...getAllOutingLogs(previous), ...getAllOutingLogs(next) };
    return Object.keys(candidateLogs).filter((outingId) => findOutingLog(previous, outingId) !== findOutingLog(next, outingId));
}

export function listValueNames(database: Database): string[] {
    return [...ROOT_VALUE_NAMES, ...Object.keys(getAllOutingLogs(database.outings)).map(getOutingValueName)];
}

/** Compares by identity, in constant time when only recently written logs differ. */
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
    return findOutingLog(database.outings, outingId);
}
