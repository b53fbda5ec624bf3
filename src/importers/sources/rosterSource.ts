import { ROW_BATCH_SIZE, visitInBatches, type Task } from '../../domain/task';
import { PITCH_TYPES, type PitchType } from '../../domain/model';
import { toNameKey } from '../names';
import type { Roster } from '../roster/readRoster';
import { RowIssueLog } from '../RowIssueLog';
import { EMPTY_SOURCE, UNNAMED_OPPONENT, type ImportSource, type PlayerRole, type SourcePlayer } from './ImportSource';

export interface RosterChoices {
    readonly role: PlayerRole;
    /** Whether players whose season figures show no pitching are left out of a roster of pitchers. */
    readonly omitsNonPitchers: boolean;
    /** Pitch types added to those that each entry lists. */
    readonly sharedArsenal: readonly PitchType[];
}

export function* createRosterSource(roster: Roster, { role, omitsNonPitchers, sharedArsenal }: RosterChoices): Task<ImportSource> {
    const issueLog = new RowIssueLog();
    const playersByKey = new Map<string, SourcePlayer>();
    const isPitcher = role === 'pitcher';
    yield* visitInBatches(roster.entries, ROW_BATCH_SIZE, (entry) => {
        const { rowNumber, jerseyNumber, throws } = entry;
        const name = entry.name || `#${jerseyNumber}`;
        const key = [role, entry.teamName, toNameKey(name), jerseyNumber].join('\n');
        if (playersByKey.has(key)) return issueLog.addRow('skipped', 'Listed twice', rowNumber);
        if (isPitcher && omitsNonPitchers && entry.hasPitched === false)
            return issueLog.addRow('excluded', 'Did not pitch', rowNumber);
        playersByKey.set(key, {
            key,
            role,
            name,
            jerseyNumber,
            teamName: entry.teamName || (isPitcher ? '' : UNNAMED_OPPONENT),
            hand: isPitcher ? (throws === 'S' ? null : throws) : entry.bats,
            arsenal: PITCH_TYPES.filter((type) => entry.arsenal.includes(type) || sharedArsenal.includes(type)),
            pitchCount: 0,
        });
    });
    return { ...EMPTY_SOURCE, players: [...playersByKey.values()], issues: [...roster.issues, ...issueLog.listIssues()] };
}
