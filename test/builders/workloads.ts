import { applyChangeSet, type Database } from '../../src/domain/database';
import type { PitchCommand } from '../../src/domain/game';
import type { EntryResult } from '../../src/domain/labels';
import { upsertExternalOuting, type ExternalOutingInput } from '../../src/domain/rest';
import type { GameBuilder } from './GameBuilder';
import { createTestContext } from './records';

/** The week of `TEST_TODAY`. */
export const WEEK = {
    monday: '2027-01-04',
    tuesday: '2027-01-05',
    wednesday: '2027-01-06',
    thursday: '2027-01-07',
    friday: '2027-01-08',
    saturday: '2027-01-09',
    sunday: '2027-01-10',
};

/** `pitcherId` defaults to the first pitcher of `database`. */
export function addExternalOutings(
    database: Database,
    ...outings: (Omit<ExternalOutingInput, 'pitcherId'> & { pitcherId?: string })[]
) {
    const pitcherId = database.pitchers[0]?.id ?? '';
    return outings.reduce(
        (current, outing) => applyChangeSet(current, upsertExternalOuting(current, { pitcherId, ...outing }, createTestContext())),
        database
    );
}

/** Adds `pitchCount` pitches without ending the plate appearance. */
export function recordFouls(builder: GameBuilder, pitchCount: number, velocity: number | null = null) {
    return repeatPitch(builder, pitchCount, 'foul', { velocity });
}

export function repeatPitch(builder: GameBuilder, pitchCount: number, result: EntryResult, overrides: Partial<PitchCommand> = {}) {
    for (let index = 0; index < pitchCount; index += 1) builder.recordPitch(result, overrides);
    return builder;
}
