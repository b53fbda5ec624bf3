import { z } from 'zod';
import { idSchema } from './primitives';

/** The remembered column and value mapping of a coach's own pitch chart. */
export const importMappingSchema = z.object({
    id: idSchema,
    headers: z.array(z.string()),
});
export type ImportMapping = z.infer<typeof importMappingSchema>;
