import { z } from 'zod';
import { findRecord, type Database } from '../../domain/database';
import { externalOutingSchema, type ExternalOuting } from '../../domain/model';
import { getRuleSet } from '../../domain/rest';
import { formatInningsPitched } from '../../domain/statistics';
import { createNumberTextSchema } from '../form';
import { inningsTextSchema } from './inningsText';

/** The stored outing to edit, or the known fields of a new one. */
export type OutingDraft = Pick<ExternalOuting, 'date'> & Partial<ExternalOuting>;

const { shape } = externalOutingSchema;

const outingFieldsSchema = z.object({
    pitcherId: z.string().min(1, 'Choose a pitcher'),
    date: shape.date,
    kind: shape.kind.unwrap(),
    label: shape.label.unwrap(),
    pitchCount: createNumberTextSchema(shape.pitchCount),
    outCount: inningsTextSchema,
    lastHitterPitchCount: createNumberTextSchema(shape.lastHitterPitchCount),
});

type OutingFormValues = z.input<typeof outingFieldsSchema>;

/** Returns which counts besides the pitch count the pitcher's rule set reads. */
export function getRelevantCounts(
    database: Database,
    { pitcherId, kind }: Pick<OutingFormValues, 'pitcherId' | 'kind'>
): { hasInnings: boolean; hasLastHitter: boolean } {
    const ruleSet = getRuleSet(database, findRecord(database.pitchers, pitcherId)?.restRuleSetId ?? null);
    const isGame = kind === 'game';
    return { hasInnings: isGame && ruleSet.inningLimits !== null, hasLastHitter: isGame && ruleSet.usesLastHitterCount };
}

/** An official count may be 0, and takes its innings from the chart when they are blank. */
export function createOutingFormSchema(database: Database, isOfficial: boolean): typeof outingFieldsSchema {
    return outingFieldsSchema
        .refine(({ pitchCount }) => isOfficial || pitchCount > 0, { path: ['pitchCount'], error: 'Enter at least 1 pitch' })
        .refine((values) => isOfficial || values.outCount !== null || !getRelevantCounts(database, values).hasInnings, {
            path: ['outCount'],
            error: 'His rules count innings. Enter them, such as 3 or 3.1',
        })
        .refine(({ lastHitterPitchCount, pitchCount }) => (lastHitterPitchCount ?? 0) <= pitchCount, {
            path: ['lastHitterPitchCount'],
            error: 'This can’t be more than his pitches',
        });
}

export function createOutingFormValues(draft: OutingDraft): OutingFormValues {
    const { date, pitcherId = '', kind = 'game', label = '', pitchCount, outCount = null, lastHitterPitchCount } = draft;
    return {
        date,
        pitcherId,
        kind,
        label,
        pitchCount: String(pitchCount ?? ''),
        outCount: outCount === null ? '' : formatInningsPitched(outCount),
        lastHitterPitchCount: String(lastHitterPitchCount ?? ''),
    };
}
