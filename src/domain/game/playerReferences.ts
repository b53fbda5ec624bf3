import { findRecord, getAllOutingLogs, type Database, type Identified, type OutingLog } from '../database';
import { isGame, type GameEvent, type OutingRecord } from '../model';
import { joinLineup } from './battingOrder';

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

export function isPitcherInLog({ pitches, plateAppearances, events }: OutingLog, pitcherId: string): boolean {
    return [pitches, plateAppearances, events].some((records) =>
        records.some((record) => 'pitcherId' in record && record.pitcherId === pitcherId)
    );
}

export function isHitterReferenced(database: Database, hitterId: string): boolean {
    return (
        [...database.scoutingNotes, ...database.pitchSequences].some((record) => record.hitterId === hitterId) ||
        database.games.some((game) => game.lineupHitterIds.includes(hitterId) || game.extraHitterIds.includes(hitterId)) ||
        Object.values(getAllOutingLogs(database.outings)).some((log) => isHitterInLog(log, hitterId))
    );
}

/** Returns the id of every player that an outing refers to. Null stands for a deleted or unknown player. */
export function listOutingPlayerIds(record: OutingRecord, log: OutingLog): Record<'pitcherIds' | 'hitterIds', Set<string | null>> {
    const { pitches, plateAppearances, events } = log;
    return {
        pitcherIds: new Set(
            [record, ...pitches, ...plateAppearances, ...events].map((item) => ('pitcherId' in item ? item.pitcherId : null))
        ),
        hitterIds: new Set([
            ...(isGame(record) ? joinLineup(record) : []),
            ...plateAppearances.map(({ hitterId }) => hitterId),
            ...events.flatMap(listEventHitterIds),
        ]),
    };
}

/** Whether every player that the outing refers to is stored in `database`. */
export function hasAllPlayers(database: Database, record: OutingRecord, log: OutingLog): boolean {
    const { pitcherIds, hitterIds } = listOutingPlayerIds(record, log);
    const containsAll = (players: readonly Identified[], ids: Set<string | null>): boolean =>
        [...ids].every((id) => !id || findRecord(players, id));
    return containsAll(database.pitchers, pitcherIds) && containsAll(database.hitters, hitterIds);
}
