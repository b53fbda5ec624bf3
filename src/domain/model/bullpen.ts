import { z } from 'zod';
import { calendarDaySchema, idSchema, nameSchema, pitchCallSchema, sideSchema, timestampSchema } from './primitives';

/** `pitchCount` consecutive pitches of one type to one target. */
const planStepSchema = pitchCallSchema.extend({ pitchCount: z.int().min(1) });
export type PlanStep = z.infer<typeof planStepSchema>;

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
    /** `planName` and `planSteps` are copied when the session starts, so a later change to the plan does not affect it. */
    planName: z.string().default(''),
    planSteps: z.array(planStepSchema).default([]),
});
export type BullpenSession = z.infer<typeof bullpenSessionSchema>;

export const bullpenPlanSchema = z.object({
    id: idSchema,
    name: nameSchema,
    steps: z.array(planStepSchema).min(1, 'Add at least one pitch'),
    createdAt: timestampSchema,
});
export type BullpenPlan = z.infer<typeof bullpenPlanSchema>;
