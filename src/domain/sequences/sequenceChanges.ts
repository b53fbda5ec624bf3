import type { z } from 'zod';
import { formatDay } from '../calendar';
import { findRecord, type ChangeSet, type Database, type RecordContext } from '../database';
import { OUTCOME_LABELS, PITCH_TYPE_PLURALS } from '../labels';
import { pitchSequenceSchema, type Pitcher, type PitchSequence } from '../model';
import { listAllowedPitchTypes } from '../pitches';
import type { HitterAppearance } from '../statistics';

/** The values of the sequence form. `id` is present when a stored sequence is edited. */
export type SequenceDraft = Omit<PitchSequence, 'id' | 'createdAt'> & { id?: string };

/** Validates a draft, including that its pitcher in `pitchers` throws every type that it calls. */
export function createSequenceDraftSchema(pitchers: readonly Pitcher[]): z.ZodType<SequenceDraft, SequenceDraft> {
    return pitchSequenceSchema
        .omit({ createdAt: true })
        .partial({ id: true })
        .superRefine(({ pitcherId, calls }, context) => {
            const pitcher = findRecord(pitchers, pitcherId);
            if (!pitcher) return;
            const allowedTypes = listAllowedPitchTypes(pitcher.arsenal);
            calls.forEach(({ type }, index) => {
                if (allowedTypes.includes(type)) return;
                const message = `${pitcher.name} doesn’t throw ${PITCH_TYPE_PLURALS[type]}. Change pitch ${index + 1} or the pitcher.`;
                context.addIssue({ code: 'custom', path: ['calls'], message });
            });
        });
}

/** Omits a pitch that has neither a location nor a target. After a pitching change the draft names no pitcher. */
export function createDraftFromAppearance({ appearance, pitches, game }: HitterAppearance): SequenceDraft {
    return {
        name: `${OUTCOME_LABELS[appearance.outcome]}, ${formatDay(game.date, 'short')}`,
        pitcherId: pitches.every(({ pitcherId }) => pitcherId === appearance.pitcherId) ? appearance.pitcherId : null,
        hitterId: appearance.hitterId,
        calls: pitches.flatMap((pitch) => {
            const zone = pitch.zone ?? pitch.intendedZone;
            return zone === null ? [] : [{ type: pitch.type, zone }];
        }),
    };
}

export function upsertSequence(database: Database, draft: SequenceDraft, context: RecordContext): ChangeSet {
    const { id, createdAt } = findRecord(database.pitchSequences, draft.id) ?? {
        id: context.createId(),
        createdAt: context.timestamp,
    };
    return { upsert: { pitchSequences: [pitchSequenceSchema.parse({ ...draft, id, createdAt })] } };
}

export function removeSequence(_database: Database, sequenceId: string): ChangeSet {
    return { remove: { pitchSequences: [sequenceId] } };
}
