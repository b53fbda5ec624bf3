import { BUILT_IN_PLANS } from '../../domain/bullpen';
import { findRecord, type Identified } from '../../domain/database';
import { findActiveGame, getEntryPaId, joinLineup, listEventHitterIds } from '../../domain/game';
import type { GameEvent, Pitch } from '../../domain/model';
import { BUILT_IN_SCENARIOS } from '../../domain/practice';
import { BUILT_IN_RULE_SETS } from '../../domain/rest';
import { RECORD_LABELS, type BackupCollectionName, type BackupRecord, type BackupRecords } from './backupRecords';

/** Returns the fault of `record` as the end of a sentence, or undefined when it has none. */
type FaultFinder<Name extends BackupCollectionName> = (record: BackupRecord<Name>, records: BackupRecords) => string | undefined;

const BUILT_IN_RECORDS: Partial<Record<BackupCollectionName, readonly Identified[]>> = {
    practiceScenarios: BUILT_IN_SCENARIOS,
    bullpenPlans: BUILT_IN_PLANS,
    restRuleSets: BUILT_IN_RULE_SETS,
};

function findMissingReference(records: BackupRecords, name: BackupCollectionName, id: string | null): string | undefined {
    if (id === null || findRecord<Identified>(records[name], id) || findRecord(BUILT_IN_RECORDS[name] ?? [], id)) return undefined;
    return `its ${RECORD_LABELS[name]} isn’t in the file`;
}

function findMissingPitcher({ pitcherId }: { pitcherId: string | null }, records: BackupRecords): string | undefined {
    return findMissingReference(records, 'pitchers', pitcherId);
}

function findMissingHitter({ hitterId }: { hitterId: string | null }, records: BackupRecords): string | undefined {
    return findMissingReference(records, 'hitters', hitterId);
}

function findLineupFault(hitterIds: readonly (string | null)[], records: BackupRecords): string | undefined {
    const isHitterMissing = hitterIds.some((hitterId) => findMissingHitter({ hitterId }, records));
    return isHitterMissing ? 'a hitter in its lineup isn’t in the file' : undefined;
}

function findPitchFault(pitch: Pitch, records: BackupRecords): string | undefined {
    if ((pitch.paId === null) === (pitch.bullpenSessionId === null)) {
        return 'it must belong to either a plate appearance or a bullpen';
    }
    const session = findRecord(records.bullpenSessions, pitch.bullpenSessionId);
    return (
        findMissingPitcher(pitch, records) ??
        findMissingReference(records, 'plateAppearances', pitch.paId) ??
        findMissingReference(records, 'bullpenSessions', pitch.bullpenSessionId) ??
        (session && session.pitcherId !== pitch.pitcherId ? 'it is in another pitcher’s bullpen' : undefined)
    );
}

function findEventFault(event: GameEvent, records: BackupRecords): string | undefined {
    const paId = event.kind === 'playCorrection' ? event.correctedPaId : getEntryPaId(event);
    const appearance = findRecord(records.plateAppearances, paId);
    return (
        findMissingReference(records, 'games', event.gameId) ??
        findMissingReference(records, 'plateAppearances', paId) ??
        findMissingReference(records, 'pitchers', 'pitcherId' in event ? event.pitcherId : null) ??
        findLineupFault(listEventHitterIds(event), records) ??
        (appearance && appearance.gameId !== event.gameId ? 'its plate appearance is in another game' : undefined)
    );
}

const FAULT_FINDERS: { [Name in BackupCollectionName]?: FaultFinder<Name> } = {
    pitchers: (pitcher, records) => findMissingReference(records, 'restRuleSets', pitcher.restRuleSetId),
    games: (game, records) =>
        game.status === 'active' && game !== findActiveGame(records.games)
            ? 'it is a second active game, and only one game can be in progress'
            : findLineupFault(joinLineup(game), records),
    plateAppearances: (appearance, records) =>
        findMissingReference(records, 'games', appearance.gameId) ??
        findMissingHitter(appearance, records) ??
        findMissingPitcher(appearance, records),
    pitches: findPitchFault,
    gameEvents: findEventFault,
    scoutingNotes: findMissingHitter,
    bullpenSessions: (session, records) =>
        findRecord(records.games, session.id)
            ? 'it has the same id as a game'
            : (findMissingPitcher(session, records) ?? findMissingReference(records, 'bullpenPlans', session.planId)),
    practiceAttempts: (attempt, records) =>
        findMissingPitcher(attempt, records) ?? findMissingReference(records, 'practiceScenarios', attempt.scenarioId),
    pitchSequences: (sequence, records) => findMissingPitcher(sequence, records) ?? findMissingHitter(sequence, records),
    externalOutings: (outing, records) =>
        findMissingPitcher(outing, records) ?? findMissingReference(records, 'games', outing.gameId),
    wristbandCards: findMissingPitcher,
};

/** Checks `record` against the rest of the file: its references, and the rule of one active game. */
export function findIntegrityFault<Name extends BackupCollectionName>(
    name: Name,
    record: BackupRecord<Name>,
    records: BackupRecords
): string | undefined {
    return FAULT_FINDERS[name]?.(record, records);
}
