import { z } from 'zod';
import { DEFAULT_PITCH_LIMIT, pitchLimitSchema } from './players';
import { timestampSchema } from './primitives';
import { DEFAULT_REST_RULES, restRuleSchema } from './rest';

export const settingsSchema = z.object({
    defaultPitchLimit: pitchLimitSchema.default(DEFAULT_PITCH_LIMIT),
    restRules: z.array(restRuleSchema).default(DEFAULT_REST_RULES),
    theme: z.enum(['system', 'light', 'dark']).default('system'),
    viewpoint: z.enum(['pitcher', 'catcher']).default('pitcher'),
    isFlickEntryEnabled: z.boolean().default(true),
    hasSeenFlickHint: z.boolean().default(false),
    includesCsvDetails: z.boolean().default(false),
    lastBackupAt: timestampSchema.nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Viewpoint = Settings['viewpoint'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
