import sortBy from 'lodash/sortBy';
import { findRecord, type Database } from '../database';
import type { PitchSequence } from '../model';

export type SequenceOwners = Pick<PitchSequence, 'pitcherId' | 'hitterId'>;

function isSequenceRelevant(sequence: PitchSequence, { pitcherId, hitterId }: SequenceOwners): boolean {
    if (pitcherId === null) return sequence.hitterId === hitterId;
    if (hitterId === null) return sequence.pitcherId === pitcherId;
    return (sequence.pitcherId ?? pitcherId) === pitcherId && (sequence.hitterId ?? hitterId) === hitterId;
}

/**
 * With one of `owners`, lists every sequence that names him. With both, lists the sequences that name no other player.
 * Exact matches come first, then the newest.
 */
export function listSequences(sequences: readonly PitchSequence[], owners: SequenceOwners): PitchSequence[] {
    return sortBy(sequences.filter((sequence) => isSequenceRelevant(sequence, owners)).reverse(), [
        ({ hitterId }) => hitterId !== owners.hitterId,
        ({ pitcherId }) => pitcherId !== owners.pitcherId,
    ]);
}

/** Formats "Sam Rivera to any hitter". */
export function describeSequenceOwners(database: Pick<Database, 'pitchers' | 'hitters'>, owners: SequenceOwners): string {
    const pitcherName = findRecord(database.pitchers, owners.pitcherId)?.name ?? 'Any pitcher';
    return `${pitcherName} to ${findRecord(database.hitters, owners.hitterId)?.name ?? 'any hitter'}`;
}
