import { z } from 'zod';
import { createIntegerRangeSchema, idSchema, nameSchema, pitchTypeSchema, sideSchema, timestampSchema } from './primitives';

export const DEFAULT_PITCH_LIMIT = 85;

export const pitchLimitSchema = createIntegerRangeSchema(20, 150);

/** A string, because "0" and "00" are different jerseys. Empty when unknown. */
export const jerseyNumberSchema = z
    .string()
    .trim()
    .regex(/^\d{0,3}$/, 'Use up to 3 digits');

export const batsSchema = z.enum(['L', 'R', 'S']);
export type Bats = z.infer<typeof batsSchema>;

export const pitcherSchema = z.object({
    id: idSchema,
    name: nameSchema,
    throws: sideSchema,
    arsenal: z.array(pitchTypeSchema).min(1, 'Pick at least one pitch'),
    pitchLimit: pitchLimitSchema.default(DEFAULT_PITCH_LIMIT),
    /** False when archived. */
    active: z.boolean(),
    createdAt: timestampSchema,
    jerseyNumber: jerseyNumberSchema.default(''),
    teamName: z.string().default(''),
    /** A built-in or stored rule set. Null selects `Settings.restRules`. */
    restRuleSetId: idSchema.nullable().default(null),
});
export type Pitcher = z.infer<typeof pitcherSchema>;

export const hitterSchema = z.object({
    id: idSchema,
    name: nameSchema,
    teamName: z.string(),
    bats: batsSchema,
    createdAt: timestampSchema,
    jerseyNumber: jerseyNumberSchema.default(''),
    archived: z.boolean().default(false),
});
export type Hitter = z.infer<typeof hitterSchema>;
