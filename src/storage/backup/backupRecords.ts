import { z } from 'zod';
import { COLLECTION_SCHEMAS } from '../../domain/database';
import { gameEventSchema, pitchSchema, plateAppearanceSchema } from '../../domain/model';

/** The record schema of every array in a backup file. `batterSide` and `seq` are completed by `createLogBuilder`. */
export const BACKUP_SCHEMAS = {
    ...COLLECTION_SCHEMAS,
    plateAppearances: plateAppearanceSchema.partial({ batterSide: true }),
    pitches: pitchSchema.extend({ seq: z.int().min(0) }),
    gameEvents: gameEventSchema,
};

export type BackupCollectionName = keyof typeof BACKUP_SCHEMAS;
export type BackupRecord<Name extends BackupCollectionName> = z.infer<(typeof BACKUP_SCHEMAS)[Name]>;
export type BackupRecords = { readonly [Name in BackupCollectionName]: readonly BackupRecord<Name>[] };

export const BACKUP_COLLECTION_NAMES = Object.keys(BACKUP_SCHEMAS) as BackupCollectionName[];

/** A file without one of these is incomplete. Every other collection defaults to an empty array. */
export const REQUIRED_COLLECTION_NAMES: readonly BackupCollectionName[] = [
    'pitchers',
    'hitters',
    'games',
    'plateAppearances',
    'pitches',
    'scoutingNotes',
    'bullpenSessions',
    'practiceScenarios',
    'practiceAttempts',
];

/** What the user calls one record of each collection. */
export const RECORD_LABELS: Record<BackupCollectionName, string> = {
    pitchers: 'pitcher',
    hitters: 'hitter',
    games: 'game',
    plateAppearances: 'plate appearance',
    pitches: 'pitch',
    gameEvents: 'game event',
    scoutingNotes: 'scouting note',
    bullpenSessions: 'bullpen',
    practiceScenarios: 'practice situation',
    practiceAttempts: 'practice attempt',
    pitchSequences: 'pitch sequence',
    bullpenPlans: 'bullpen plan',
    restRuleSets: 'rule set',
    externalOutings: 'pitch count',
    wristbandCards: 'wristband card',
    importMappings: 'saved chart layout',
};
