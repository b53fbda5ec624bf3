import type { z } from 'zod';
import { getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { PITCH_TYPES, pitcherSchema, type Pitcher } from '../model';
import { listPitcherTeamNames, resolveKnownName } from './teams';

export const pitcherDetailsSchema = pitcherSchema.omit({ id: true, active: true, createdAt: true });
export type PitcherDetails = z.infer<typeof pitcherDetailsSchema>;

/** Updates the pitcher with `pitcherId`, or creates one when it is absent. */
export function upsertPitcher(
    database: Database,
    { pitcherId, details }: { pitcherId?: string; details: PitcherDetails },
    context: RecordContext
): ChangeSet & { pitcherId: string } {
    const teamNames = listPitcherTeamNames({ pitchers: database.pitchers.filter(({ id }) => id !== pitcherId) });
    const pitcher: Pitcher = {
        ...(pitcherId
            ? getRecord(database.pitchers, pitcherId)
            : { id: context.createId(), active: true, createdAt: context.timestamp }),
        ...details,
        arsenal: PITCH_TYPES.filter((type) => details.arsenal.includes(type)),
        teamName: resolveKnownName(teamNames, details.teamName),
    };
    return { pitcherId: pitcher.id, upsert: { pitchers: [pitcher] } };
}

export function markPitcherArchived(database: Database, { id, isArchived }: { id: string; isArchived: boolean }): ChangeSet {
    return { upsert: { pitchers: [{ ...getRecord(database.pitchers, id), active: !isArchived }] } };
}
