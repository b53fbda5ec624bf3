import { memoizeByIdentity } from '../memoize';
import type { GameEvent, Pitch, PlateAppearance } from '../model';

/** The records of one game or bullpen, each array in chronological order. A bullpen has pitches only. */
export interface OutingLog {
    readonly pitches: readonly Pitch[];
    readonly plateAppearances: readonly PlateAppearance[];
    readonly events: readonly GameEvent[];
}

/** Logs keyed by game id or bullpen session id. */
export type OutingLogs = Readonly<Record<string, OutingLog>>;

/**
 * Every outing's log. The most recently written log is held in `head`, outside `base`, so writing it again takes constant
 * time and preserves the identity of `base`. Tables with equal contents can differ in this split: compare `getAllOutingLogs`.
 */
export interface OutingTable {
    readonly base: OutingLogs;
    readonly head: { readonly outingId: string; readonly log: OutingLog } | null;
}

export const EMPTY_OUTING_LOG: OutingLog = { pitches: [], plateAppearances: [], events: [] };

export function createOutingTable(logs: OutingLogs): OutingTable {
    return { base: logs, head: null };
}

/** Returns the empty log for an `outingId` that has none. */
export function getOutingLog(table: OutingTable, outingId: string): OutingLog {
    return table.head?.outingId === outingId ? table.head.log : (table.base[outingId] ?? EMPTY_OUTING_LOG);
}

export const getAllOutingLogs = memoizeByIdentity(({ base, head }: OutingTable): OutingLogs =>
    head ? { ...base, [head.outingId]: head.log } : base
);

const getExclusionCache = memoizeByIdentity<OutingTable, Map<string, OutingLogs>>(() => new Map());

/**
 * Returns every log except that of `outingId`. The result keeps its identity while only that outing is written, which makes
 * it the cache key for aggregates over history.
 */
export function getOtherOutingLogs(table: OutingTable, outingId: string): OutingLogs {
    if (table.head?.outingId === outingId) return table.base;
    const cache = getExclusionCache(table);
    const cachedLogs = cache.get(outingId);
    if (cachedLogs) return cachedLogs;
    const logs = { ...getAllOutingLogs(table) };
    delete logs[outingId];
    cache.set(outingId, logs);
    return logs;
}

/** Writes each log in `changes`; a null value removes the outing's log. */
export function applyOutingChanges(table: OutingTable, changes: Readonly<Record<string, OutingLog | null>>): OutingTable {
    const changeEntries = Object.entries(changes);
    const [firstChange] = changeEntries;
    if (!firstChange) return table;
    const [firstOutingId, firstLog] = firstChange;
    if (changeEntries.length === 1 && firstLog) {
        return { base: getOtherOutingLogs(table, firstOutingId), head: { outingId: firstOutingId, log: firstLog } };
    }
    const logs = { ...getAllOutingLogs(table) };
    for (const [outingId, log] of changeEntries) {
        if (log) logs[outingId] = log;
        else delete logs[outingId];
    }
    return createOutingTable(logs);
}
