import type { OutingLog, RecordContext } from '../../domain/database';
import type {
    Bats,
    ExternalOuting,
    Hitter,
    OutingRecord,
    Pitcher,
    PitchSequence,
    PitchType,
    ScoutingNote,
} from '../../domain/model';
import type { RowIssue } from '../RowIssueLog';

export type PlayerRole = 'pitcher' | 'hitter';

/** A player as a file describes him. */
export interface SourcePlayer {
    /** Unique within the source, and the same each time that the file is read. */
    readonly key: string;
    readonly role: PlayerRole;
    readonly name: string;
    readonly teamName: string;
    readonly jerseyNumber: string;
    /** The throwing arm or batting side; null when the file does not give it. */
    readonly hand: Bats | null;
    readonly arsenal: readonly PitchType[];
    /** Pitches thrown or seen in the file. */
    readonly pitchCount: number;
    /** Set for a record from another phone. */
    readonly id?: string;
    readonly pitchLimit?: number;
}

/** The stored or new record of each source player, by key, and the name under which each team is stored. */
export interface ResolvedNames {
    getPitcher(key: string): Pitcher;
    getHitter(key: string): Hitter;
    getTeamName(sourceName: string): string;
}

export interface Outing {
    readonly record: OutingRecord;
    readonly log: OutingLog;
    readonly officialCounts?: readonly ExternalOuting[];
}

export interface SourceOuting {
    /** Set for a game from another phone. */
    readonly id?: string;
    readonly playerKeys: readonly string[];
    buildOuting(outingId: string, names: ResolvedNames, context: RecordContext): Outing;
}

/** What any file offers, before it is compared with the stored data. */
export interface ImportSource {
    readonly players: readonly SourcePlayer[];
    readonly outings: readonly SourceOuting[];
    /** In these two collections a player's id is his key. */
    readonly scoutingNotes: readonly ScoutingNote[];
    readonly pitchSequences: readonly PitchSequence[];
    readonly issues: readonly RowIssue[];
    /** For the user: what the file as a whole lacks. */
    readonly remarks: readonly string[];
}

export const EMPTY_SOURCE: ImportSource = {
    players: [],
    outings: [],
    scoutingNotes: [],
    pitchSequences: [],
    issues: [],
    remarks: [],
};

export const UNNAMED_OPPONENT = 'Unknown opponent';
