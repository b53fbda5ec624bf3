import { z } from 'zod';
import { outcomeSchema } from './game';
import { PITCH_RESULTS } from './pitch';
import { idSchema, pitchTypeSchema } from './primitives';

/** The fields of a pitch chart that the user can assign to a column. */
export const CHART_FIELDS = [
    'pitcher',
    'date',
    'type',
    'result',
    'location',
    'velocity',
    'batter',
    'batterSide',
    'outcome',
    'inning',
    'outs',
    'balls',
    'strikes',
    'count',
    'pitcherThrows',
    'pitcherTeam',
    'batterTeam',
    'gameKey',
    'target',
] as const;
export type ChartField = (typeof CHART_FIELDS)[number];

export const LOCATION_SCHEMES = ['catcherView', 'pitcherView', 'hitterRelative', 'attackZone'] as const;
export type LocationScheme = (typeof LOCATION_SCHEMES)[number];

/** The user's corrections to how a file is read. Whatever is absent or null keeps the format's own reading. */
const fileMappingSchema = z.object({
    /** Zero-based column indexes; null leaves the field unread. */
    columns: z.partialRecord(z.enum(CHART_FIELDS), z.int().min(0).nullable()).default({}),
    /** The three value tables are keyed by the comparison key of the cell's text. */
    types: z.record(z.string(), pitchTypeSchema).default({}),
    results: z.record(z.string(), z.enum([...PITCH_RESULTS, 'hitByPitch'])).default({}),
    outcomes: z.record(z.string(), outcomeSchema).default({}),
    locationScheme: z.enum(LOCATION_SCHEMES).nullable().default(null),
    dateOrder: z.enum(['monthFirst', 'dayFirst']).nullable().default(null),
    speedUnit: z.enum(['mph', 'kmh']).nullable().default(null),
});
export type FileMapping = z.infer<typeof fileMappingSchema>;
export type DateOrder = NonNullable<FileMapping['dateOrder']>;
export type SpeedUnit = NonNullable<FileMapping['speedUnit']>;

export const EMPTY_FILE_MAPPING: FileMapping = fileMappingSchema.parse({});

/** The remembered mapping of every file whose header row has the comparison keys `headers`. */
export const importMappingSchema = fileMappingSchema.extend({ id: idSchema, headers: z.array(z.string()) });
export type ImportMapping = z.infer<typeof importMappingSchema>;
