import type { OutingLog } from '../domain/database';
import { listEventHitterIds } from '../domain/game';
import { isGame, type Outing } from './sources/ImportSource';

/** Returns the id of every player that an outing refers to. Null stands for a deleted or unknown player. */
export function listOutingPlayerIds(
    record: Outing['record'],
    log: OutingLog
): Record<'pitcherIds' | 'hitterIds', Set<string | null>> {
    const { pitches, plateAppearances, events } = log;
    return {
        pitcherIds: new Set(
            [record, ...pitches, ...plateAppearances, ...events].map((item) => ('pitcherId' in item ? item.pitcherId : null))
        ),
        hitterIds: new Set([
            ...(isGame(record) ? [...record.lineupHitterIds, ...record.extraHitterIds] : []),
            ...plateAppearances.map(({ hitterId }) => hitterId),
            ...events.flatMap(listEventHitterIds),
        ]),
    };
}
