import partition from 'lodash/partition';
import { getOutingLog, type ChangeSet, type Database, type OutingLog, type RecordContext } from '../database';
import { isPitcherInLog } from '../game';
import type { GameEvent } from '../model';
import { anonymizeLog } from './anonymizeLog';

function clearEventPitcher(event: GameEvent, pitcherId: string): GameEvent {
    return 'pitcherId' in event && event.pitcherId === pitcherId ? { ...event, pitcherId: null } : event;
}

/** Removes the pitcher, his pitches and everything that only he owns. The rest of each game folds to the same states. */
export function removePitcher(database: Database, pitcherId: string, context: RecordContext): ChangeSet {
    const isOwned = (record: { pitcherId: string | null }): boolean => record.pitcherId === pitcherId;
    const listOwnedIds = (records: readonly { id: string; pitcherId: string | null }[]): string[] =>
        records.filter(isOwned).map(({ id }) => id);
    const sessionIds = listOwnedIds(database.bullpenSessions);
    const outings: Record<string, OutingLog | null> = Object.fromEntries(sessionIds.map((sessionId) => [sessionId, null]));
    for (const game of database.games) {
        const log = getOutingLog(database.outings, game.id);
        if (!isPitcherInLog(log, pitcherId)) continue;
        const anonymousLog = anonymizeLog(game, log, { pitcherId }, context);
        outings[game.id] = { ...anonymousLog, events: anonymousLog.events.map((event) => clearEventPitcher(event, pitcherId)) };
    }
    const [sharedSequences, ownSequences] = partition(database.pitchSequences.filter(isOwned), ({ hitterId }) => hitterId !== null);
    return {
        outings,
        upsert: {
            pitchSequences: sharedSequences.map((sequence) => ({ ...sequence, pitcherId: null })),
            practiceAttempts: database.practiceAttempts.filter(isOwned).map((attempt) => ({ ...attempt, pitcherId: null })),
        },
        remove: {
            pitchers: [pitcherId],
            bullpenSessions: sessionIds,
            pitchSequences: listOwnedIds(ownSequences),
            externalOutings: listOwnedIds(database.externalOutings),
            wristbandCards: listOwnedIds(database.wristbandCards),
        },
    };
}
