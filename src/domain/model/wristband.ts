import { z } from 'zod';
import { idSchema, pitchCallSchema, timestampSchema } from './primitives';

export const wristbandCardSchema = z.object({
    id: idSchema,
    pitcherId: idSchema,
    calls: z.array(pitchCallSchema.extend({ codes: z.array(z.string()).min(1) })),
    createdAt: timestampSchema,
});
export type WristbandCard = z.infer<typeof wristbandCardSchema>;
