import { z } from 'zod';
import { calendarDaySchema, idSchema, nameSchema, pitchCallSchema, sideSchema, timestampSchema } from './primitives';

export const bullpenSessionSchema = z.object({
    id: idSchema,
    pitcherId: idSchema,
    date: calendarDaySchema,
    plannedPitches: z.int().min(0).nullable(),
    notes: z.string(),
    status: z.enum(['active', 'final']).default('final'),
    batterSide: sideSchema.default('R'),
    /** A built-in or stored plan. */
    planId: idSchema.nullable().default(null),
});
export type BullpenSession = z.infer<typeof bullpenSessionSchema>;

export const bullpenPlanSchema = z.object({
    id: idSchema,
    name: nameSchema,
    steps: z.array(pitchCallSchema.extend({ pitchCount: z.int().min(1) })).min(1, 'Add at least one pitch'),
    createdAt: timestampSchema,
});
export type BullpenPlan = z.infer<typeof bullpenPlanSchema>;
