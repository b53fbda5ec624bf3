import { createGameEvent } from '../../domain/game';
import type { GameEvent } from '../../domain/model';
import type { BackupRecords } from './backupRecords';

const STARTER_EVENT_ID = 'implied-starter';

/**
 * Lists the events of a file without `gameEvents`. Such a file cannot name the starter of an active game that has no
 * plate appearance, so its only active pitcher starts.
 */
export function listImpliedEvents({ games, pitchers, plateAppearances }: BackupRecords, timestamp: string): GameEvent[] {
    const game = games.find(({ status }) => status === 'active');
    const [starter, ...otherPitchers] = pitchers.filter(({ active }) => active);
    if (!game || !starter || otherPitchers.length > 0 || plateAppearances.some(({ gameId }) => gameId === game.id)) return [];
    return [
        createGameEvent(game.id, { kind: 'pitcherChange', pitcherId: starter.id }, { createId: () => STARTER_EVENT_ID, timestamp }),
    ];
}
