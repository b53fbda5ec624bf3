import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { findRecord, getRecord, type OutingLog } from '../../domain/database';
import { buildOutingLog, listEntries } from '../../domain/game';
import { isGame, type OutingRecord, type PlateAppearance } from '../../domain/model';
import { resolveBatterSide } from '../../domain/players';
import { BackupError } from './backupErrors';
import type { BackupRecord, BackupRecords } from './backupRecords';
import { describeRecord } from './describeRecord';
import { hasUniqueSeqs, sortPitches } from './recordOrder';
import { addUnchartedAppearances } from './unchartedAppearances';

function completeBatterSide(appearance: BackupRecord<'plateAppearances'>, { hitters, pitchers }: BackupRecords): PlateAppearance {
    const batterSide =
        appearance.batterSide ??
        resolveBatterSide(getRecord(hitters, appearance.hitterId).bats, getRecord(pitchers, appearance.pitcherId).throws);
    return { ...appearance, batterSide };
}

/** Partitions `records`, whose references are valid, by outing. The returned function builds the ordered log of one. */
export function createLogBuilder(records: BackupRecords, exportedAt: string): (outing: OutingRecord) => OutingLog {
    const appearancesByGameId = groupBy(records.plateAppearances, 'gameId');
    const eventsByGameId = groupBy(records.gameEvents, 'gameId');
    const pitchesByOutingId = groupBy(
        records.pitches,
        (pitch) => pitch.bullpenSessionId ?? findRecord(records.plateAppearances, pitch.paId)?.gameId
    );
    return (outing) => {
        const plateAppearances = (appearancesByGameId[outing.id] ?? []).map((record) => completeBatterSide(record, records));
        const pitches = sortPitches(pitchesByOutingId[outing.id] ?? [], plateAppearances);
        if (!isGame(outing)) return buildOutingLog(pitches, []);
        const events = sortBy(eventsByGameId[outing.id], 'afterPitchSeq', 'seq');
        // `afterPitchSeq` has no meaning unless `seq` identifies one pitch of the game.
        if (events.length > 0 && !hasUniqueSeqs(pitches)) {
            const subject = describeRecord(records, 'games', records.games.indexOf(outing));
            throw new BackupError(`${subject}: two of its pitches have the same number.`);
        }
        const log = buildOutingLog(listEntries({ pitches, plateAppearances, events }), plateAppearances);
        return addUnchartedAppearances(outing, log, plateAppearances, exportedAt);
    };
}
