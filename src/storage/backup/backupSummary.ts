import sumBy from 'lodash/sumBy';
import { COLLECTION_NAMES, getAllOutingLogs, type Database } from '../../domain/database';
import { formatQuantities, type Quantity } from '../../domain/labels';

/** Formats "2 pitchers, 9 hitters, 1 game and 104 pitches". Returns null for a database without records. */
export function describeContents(database: Database): string | null {
    const quantities: Quantity[] = [
        [database.pitchers.length, 'pitcher'],
        [database.hitters.length, 'hitter'],
        [database.games.length, 'game'],
        [database.bullpenSessions.length, 'bullpen'],
        [sumBy(Object.values(getAllOutingLogs(database.outings)), (log) => log.pitches.length), 'pitch', 'pitches'],
    ];
    const recordCount = sumBy(COLLECTION_NAMES, (name) => database[name].length);
    return formatQuantities(quantities) ?? formatQuantities([[recordCount, 'saved item']]);
}

/** Counts the games and bullpens whose last pitch was entered after `Settings.lastBackupAt`. */
export function countOutingsSinceBackup({ outings, settings }: Database): number {
    const backupTime = settings.lastBackupAt === null ? -Infinity : Date.parse(settings.lastBackupAt);
    const lastPitches = Object.values(getAllOutingLogs(outings)).map((log) => log.pitches.at(-1));
    return lastPitches.filter((pitch) => pitch && Date.parse(pitch.createdAt) > backupTime).length;
}
