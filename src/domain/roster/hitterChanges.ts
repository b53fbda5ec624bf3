import { z } from 'zod';
import { getRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { batsSchema, jerseyNumberSchema, nameSchema, type Hitter } from '../model';
import { isSlotName } from '../players';
import { listOpponentNames, resolveKnownName } from './teams';

export type HitterDetails = Pick<Hitter, 'name' | 'jerseyNumber' | 'bats' | 'teamName'>;

/** Validates entered details. A blank name becomes "#12" when the number is known, and `defaultName` otherwise. */
export function createHitterDetailsSchema(defaultName = ''): z.ZodType<HitterDetails, HitterDetails> {
    return z
        .object({ name: z.string().trim(), jerseyNumber: jerseyNumberSchema, bats: batsSchema, teamName: z.string() })
        .transform((details, context) => {
            const name = details.name || (details.jerseyNumber ? `#${details.jerseyNumber}` : defaultName);
            const message = name === '' ? 'Enter a name or a number' : nameSchema.safeParse(name).error?.issues[0]?.message;
            if (message) context.addIssue({ code: 'custom', path: ['name'], message });
            return { ...details, name };
        });
}

/** Whether `name` was derived from the jersey number or the lineup slot, not entered by the user. */
export function hasGeneratedName({ name, jerseyNumber }: Pick<Hitter, 'name' | 'jerseyNumber'>): boolean {
    return isSlotName(name) || name === `#${jerseyNumber}`;
}

export function createHitter(details: HitterDetails, context: RecordContext): Hitter {
    return { id: context.createId(), createdAt: context.timestamp, archived: false, ...details };
}

/** Updates the hitter with `hitterId`, or creates one when it is absent. */
export function upsertHitter(
    database: Database,
    { hitterId, details }: { hitterId?: string; details: HitterDetails },
    context: RecordContext
): ChangeSet & { hitterId: string } {
    const teamNames = listOpponentNames({ games: database.games, hitters: database.hitters.filter(({ id }) => id !== hitterId) });
    const hitter: Hitter = {
        ...(hitterId ? { ...getRecord(database.hitters, hitterId), ...details } : createHitter(details, context)),
        teamName: resolveKnownName(teamNames, details.teamName),
    };
    return { hitterId: hitter.id, upsert: { hitters: [hitter] } };
}

export function markHitterArchived(database: Database, { id, isArchived }: { id: string; isArchived: boolean }): ChangeSet {
    return { upsert: { hitters: [{ ...getRecord(database.hitters, id), archived: isArchived }] } };
}
