import sumBy from 'lodash/sumBy';
import { getAllOutingLogs, type Database } from '../database';
import { listChartedAppearances } from '../game';
import { formatQuantities } from '../labels';

/** Names the records that are deleted with the pitcher. */
export function describePitcherRecords(database: Database, pitcherId: string): string | null {
    const countOwned = (records: readonly { pitcherId: string | null }[]): number =>
        sumBy(records, (record) => Number(record.pitcherId === pitcherId));
    return formatQuantities([
        [sumBy(Object.values(getAllOutingLogs(database.outings)), ({ pitches }) => countOwned(pitches)), 'pitch', 'pitches'],
        [countOwned(database.bullpenSessions), 'bullpen'],
        [countOwned(database.externalOutings), 'entered pitch count'],
        [countOwned(database.pitchSequences.filter(({ hitterId }) => hitterId === null)), 'saved sequence'],
        [countOwned(database.wristbandCards), 'wristband card'],
    ]);
}

/** Names the records that are deleted with the hitter. */
export function describeHitterRecords(database: Database, hitterId: string): string | null {
    const isOwned = (record: { hitterId: string | null }): boolean => record.hitterId === hitterId;
    const appearances = Object.values(getAllOutingLogs(database.outings))
        .filter((log) => log.plateAppearances.some(isOwned))
        .flatMap((log) => listChartedAppearances(log).filter(({ appearance }) => isOwned(appearance)));
    return formatQuantities([
        [sumBy(appearances, ({ pitches }) => pitches.length), 'pitch', 'pitches'],
        [appearances.length, 'plate appearance'],
        [database.scoutingNotes.filter(isOwned).length, 'note'],
        [database.pitchSequences.filter((sequence) => isOwned(sequence) && sequence.pitcherId === null).length, 'saved sequence'],
    ]);
}
