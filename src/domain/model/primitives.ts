import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;
export const MAX_INNING = 15;

/** Ids are used as object keys and in storage keys, so names inherited from `Object.prototype` are invalid. */
export const idSchema = z
    .string()
    .regex(/^[\w.:-]{1,64}$/, 'This id is not valid')
    .refine((id) => !(id in Object.prototype), 'This id is not valid');

/** A local calendar day, `YYYY-MM-DD`. */
export const calendarDaySchema = z.iso.date('Enter a real date');
export type CalendarDay = z.infer<typeof calendarDaySchema>;

export const timestampSchema = z.iso.datetime({ offset: true });

export const nameSchema = z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

/** An integer from `min` to `max`, with one message for every failure. */
export function createIntegerRangeSchema(min: number, max: number): z.ZodInt {
    const message = `Enter a whole number from ${min} to ${max}`;
    return z.int(message).min(min, message).max(max, message);
}

export const ballsSchema = z.int().min(0).max(3);
export const strikesSchema = z.int().min(0).max(2);
export const outsSchema = z.int().min(0).max(2);
export const inningSchema = z.int().min(1).max(MAX_INNING);
export const runsSchema = z.int().min(0).max(999);

/** Bitmask: 1 is first base, 2 is second, 4 is third. */
export const runnersSchema = z.int().min(0).max(7);

/** A throwing arm or the side of the plate that a hitter stands on. */
export const sideSchema = z.enum(['L', 'R']);
export type Side = z.infer<typeof sideSchema>;

export const ZONES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13] as const;
/** A location relative to the hitter: 1 to 9 are in the strike zone and 13 is low-away for either batting side. */
export const zoneSchema = z.literal(ZONES);
export type Zone = z.infer<typeof zoneSchema>;

export const PITCH_TYPES = ['FB4', 'FB2', 'CUT', 'SL', 'CB', 'CH', 'SPL', 'KN', 'OTHER'] as const;
export const pitchTypeSchema = z.enum(PITCH_TYPES);
export type PitchType = z.infer<typeof pitchTypeSchema>;

/** A pitch type aimed at a zone. */
export const pitchCallSchema = z.object({ type: pitchTypeSchema, zone: zoneSchema });
export type PitchCall = z.infer<typeof pitchCallSchema>;
