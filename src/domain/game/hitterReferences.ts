import { getAllOutingLogs, type Database, type OutingLog } from '../database';
import type { GameEvent } from '../model';

export function listEventHitterIds(event: GameEvent): (string | null)[] {
    if (event.kind === 'removedAppearance') return [event.hitterId];
    return event.kind === 'hitterChange' ? [...event.order.lineup, event.previousBatter?.hitterId ?? null] : [];
}

export function isHitterInLog(log: OutingLog, hitterId: string): boolean {
    return (
        log.plateAppearances.some((appearance) => appearance.hitterId === hitterId) ||
        log.events.some((event) => listEventHitterIds(event).includes(hitterId))
    );
}

export function isHitterReferenced(database: Database, hitterId: string): boolean {
    return (
        [...database.scoutingNotes, ...database.pitchSequences].some((record) => record.hitterId === hitterId) ||
        database.games.some((game) => game.lineupHitterIds.includes(hitterId) || game.extraHitterIds.includes(hitterId)) ||
        Object.values(getAllOutingLogs(database.outings)).some((log) => isHitterInLog(log, hitterId))
    );
}
