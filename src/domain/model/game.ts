import { z } from 'zod';
import { calendarDaySchema, idSchema, inningSchema, outsSchema, runnersSchema, runsSchema, sideSchema } from './primitives';

export const STANDARD_LINEUP_SIZE = 9;
export const MAX_LINEUP_SIZE = 20;

export const gameSchema = z.object({
    id: idSchema,
    date: calendarDaySchema,
    opponent: z.string().trim().min(1, 'Enter the opponent'),
    level: z.string(),
    status: z.enum(['active', 'final']),
    /** The starting order. `replayGame` derives the current one. */
    lineupHitterIds: z.array(idSchema).max(STANDARD_LINEUP_SIZE),
    notes: z.string(),
    /** The final score. While `status` is active, the score before the first entry: read it with `getGameScore`. */
    ourRuns: runsSchema,
    theirRuns: runsSchema,
    /** The starting order after the ninth slot. */
    extraHitterIds: z
        .array(idSchema)
        .max(MAX_LINEUP_SIZE - STANDARD_LINEUP_SIZE)
        .default([]),
});
export type Game = z.infer<typeof gameSchema>;

const OUTCOMES = ['K', 'BB', 'HBP', '1B', '2B', '3B', 'HR', 'out', 'ROE', 'incomplete'] as const;
export const outcomeSchema = z.enum(OUTCOMES);
export type Outcome = z.infer<typeof outcomeSchema>;

export const CONTACT_QUALITIES = ['weak', 'medium', 'hard'] as const;
export type ContactQuality = (typeof CONTACT_QUALITIES)[number];

export const BATTED_BALL_TYPES = ['groundBall', 'lineDrive', 'flyBall', 'popUp', 'bunt'] as const;
export type BattedBallType = (typeof BATTED_BALL_TYPES)[number];

/** Home plate is the origin, `x` grows toward right field, and the centre-field fence is at `y` = 1. */
export const fieldLocationSchema = z.object({ x: z.number().min(-1).max(1), y: z.number().min(-0.2).max(1.2) });
export type FieldLocation = z.infer<typeof fieldLocationSchema>;

/** Null `outsOnPlay` and `runnersAfter` select the default play for the outcome. */
export const playEffectSchema = z.object({
    outsOnPlay: z.int().min(0).max(3).nullable().default(null),
    runsOnPlay: z.int().min(0).max(4).default(0),
    runnersAfter: runnersSchema.nullable().default(null),
});

export const contactSchema = z.object({
    contactQuality: z.enum(CONTACT_QUALITIES).nullable().default(null),
    battedBallType: z.enum(BATTED_BALL_TYPES).nullable().default(null),
    fieldLocation: fieldLocationSchema.nullable().default(null),
});
export type Contact = z.infer<typeof contactSchema>;

export const plateAppearanceSchema = z.object({
    id: idSchema,
    gameId: idSchema,
    hitterId: idSchema,
    /** The pitcher charged with the outcome. Each pitch names its own thrower. */
    pitcherId: idSchema,
    inning: inningSchema,
    outsStart: outsSchema,
    runners: runnersSchema,
    /** `incomplete` while the appearance is open, and when it was cut short. */
    outcome: outcomeSchema,
    /** Backup import derives a missing value with `resolveBatterSide`. */
    batterSide: sideSchema,
    ...playEffectSchema.shape,
    ...contactSchema.shape,
});
export type PlateAppearance = z.infer<typeof plateAppearanceSchema>;
