import memoize from 'lodash/memoize';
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
 * Every outing's log. A write of one log goes to `recent`, so it takes constant time and preserves the identity of `base`, on
 * which indexes are cached. Tables with equal contents can differ in this split: compare `getAllOutingLogs`.
 */
export interface OutingTable {
    readonly base: OutingLogs;
    /** Overrides `base`. Holds at most `MAX_RECENT_LOG_COUNT` logs. */
    readonly recent: OutingLogs;
    /** The write that produced this table, if it was a write of one log. */
    readonly lastWrite: { readonly outingId: string; readonly historyKey: object } | null;
}

export const EMPTY_OUTING_LOG: OutingLog = { pitches: [], plateAppearances: [], events: [] };

const MAX_RECENT_LOG_COUNT = 32;

export function createOutingTable(logs: OutingLogs): OutingTable {
    return { base: logs, recent: {}, lastWrite: null };
}

export function findOutingLog({ base, recent }: OutingTable, outingId: string): OutingLog | undefined {
    return recent[outingId] ?? base[outingId];
}

/** Returns the empty log for an `outingId` that has none. */
export function getOutingLog(table: OutingTable, outingId: string): OutingLog {
    return findOutingLog(table, outingId) ?? EMPTY_OUTING_LOG;
}

export const getAllOutingLogs = memoizeByIdentity(({ base, recent, lastWrite }: OutingTable): OutingLogs =>
    lastWrite ? { ...base, ...recent } : base
);

const getHistoryKeyLookup = memoizeByIdentity((_table: OutingTable) => memoize((_outingId: string): object => ({})));

/** Returns the cache key for aggregates over every log except that of `outingId`. It changes when another log does. */
export function getHistoryKey(table: OutingTable, outingId: string): object {
    return table.lastWrite?.outingId === outingId ? table.lastWrite.historyKey : getHistoryKeyLookup(table)(outingId);
}

/** Writes each log in `changes`; a null value removes the outing's log. */
export function applyOutingChanges(table: OutingTable, changes: Readonly<Record<string, OutingLog | null>>): OutingTable {
    const changeEntries = Object.entries(changes);
    const [firstChange] = changeEntries;
    if (!firstChange) return table;
    const [firstOutingId, firstLog] = firstChange;
    if (changeEntries.length === 1 && firstLog) {
        const recent = { ...table.recent, [firstOutingId]: firstLog };
        const lastWrite = { outingId: firstOutingId, historyKey: getHistoryKey(table, firstOutingId) };
        if (Object.keys(recent).length <= MAX_RECENT_LOG_COUNT) return { base: table.base, recent, lastWrite };
    }
    const logs = { ...table.base, ...table.recent };
    for (const [outingId, log] of changeEntries) {
        if (log) logs[outingId] = log;
        else delete logs[outingId];
    }
    return createOutingTable(logs);
}
