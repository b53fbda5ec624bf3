import sumBy from 'lodash/sumBy';
import { COLLECTION_NAMES, getAllOutingLogs, type Database } from '../../domain/database';
import { formatQuantity } from '../../domain/labels';

/** Formats "2 pitchers, 9 hitters, 1 game and 104 pitches". Returns null for a database without records. */
export function describeContents(database: Database): string | null {
    const quantities: Parameters<typeof formatQuantity>[] = [
        [database.pitchers.length, 'pitcher'],
        [database.hitters.length, 'hitter'],
        [database.games.length, 'game'],
        [database.bullpenSessions.length, 'bullpen'],
        [sumBy(Object.values(getAllOutingLogs(database.outings)), (log) => log.pitches.length), 'pitch', 'pitches'],
    ];
    const texts = quantities.filter(([count]) => count > 0).map((quantity) => formatQuantity(...quantity));
    if (texts.length > 1) return `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}`;
    const recordCount = sumBy(COLLECTION_NAMES, (name) => database[name].length);
    return texts[0] ?? (recordCount > 0 ? formatQuantity(recordCount, 'saved item') : null);
}

/** Counts the games and bullpens whose last pitch was entered after `Settings.lastBackupAt`. */
export function countOutingsSinceBackup({ outings, settings }: Database): number {
    const backupTime = settings.lastBackupAt === null ? -Infinity : Date.parse(settings.lastBackupAt);
    const lastPitches = Object.values(getAllOutingLogs(outings)).map((log) => log.pitches.at(-1));
    return lastPitches.filter((pitch) => pitch && Date.parse(pitch.createdAt) > backupTime).length;
}
