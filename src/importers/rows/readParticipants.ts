import type { PitchField } from '../formats/PitchFormat';
import { createNameUnifier } from '../names';
import type { TableConventions } from './conventions';
import type { PitchRow } from './PitchRow';
import type { SourceRecord, SourceTable } from './sourceTable';

const UNNAMED_PITCHER = 'Unnamed pitcher';

type Participants = Pick<PitchRow, 'pitcherName' | 'pitcherTeam' | 'batterName' | 'batterTeam'>;
type ParticipantReader = (record: SourceRecord, previousRow: PitchRow | undefined, adjustments: string[]) => Participants;

/** Returns a reader of the names in a record. `previousRow` is the row above, if it is from the same day. */
export function createParticipantReader(
    { getCell, format, columns }: SourceTable,
    { playerNameRole }: TableConventions
): ParticipantReader {
    const unifyPlayerName = createNameUnifier();
    const unifyTeamName = createNameUnifier();
    const lastPitchersByTeam = new Map<string, string>();

    function readPlayerName(record: SourceRecord, role: 'pitcher' | 'batter'): string {
        const text = (role === playerNameRole && getCell(record, 'playerName')) || getCell(record, role);
        return unifyPlayerName(format.isChart ? text.replace(/^\d{1,3}$/, '#$&') : text);
    }

    function readTeam(record: SourceRecord, field: PitchField, topField: PitchField, bottomField: PitchField): string {
        const half = getCell(record, 'inningHalf');
        return unifyTeamName(getCell(record, field) || (half && getCell(record, isBottomHalf(half) ? bottomField : topField)));
    }

    return (record, previousRow, adjustments) => {
        let pitcherName =
            readPlayerName(record, 'pitcher') ||
            unifyPlayerName(record.titlePitcher || `${getCell(record, 'pitcherFirstName')} ${getCell(record, 'pitcherLastName')}`);
        let batterName = readPlayerName(record, 'batter');
        const pitcherTeam = readTeam(record, 'pitcherTeam', 'homeTeam', 'awayTeam');
        // A coach writes a name once and leaves the cells below it empty.
        if (format.isChart && previousRow) {
            lastPitchersByTeam.set(previousRow.pitcherTeam, previousRow.pitcherName);
            const lastPitcherName = lastPitchersByTeam.get(pitcherTeam || previousRow.pitcherTeam) ?? UNNAMED_PITCHER;
            if (!pitcherName && lastPitcherName !== UNNAMED_PITCHER)
                adjustments.push('No pitcher; taken from his team’s row above');
            pitcherName ||= lastPitcherName;
            if (!previousRow.play) batterName ||= previousRow.batterName;
        } else {
            lastPitchersByTeam.clear();
        }
        pitcherName ||= UNNAMED_PITCHER;
        if (pitcherName === UNNAMED_PITCHER) adjustments.push(`No pitcher; counted for “${UNNAMED_PITCHER}”`);
        const isSamePitcher = previousRow?.pitcherName === pitcherName;
        // A reliever's row continues the game of a chart that has one team, or that writes the date and teams once.
        const isGameContinued = format.isChart && !pitcherTeam && (!columns.pitcherTeam || getCell(record, 'date') === '');
        const sameTeamRow = isSamePitcher || isGameContinued ? previousRow : undefined;
        const batterTeam = readTeam(record, 'batterTeam', 'awayTeam', 'homeTeam');
        // One team on both sides is a scrimmage, unless the pitcher's previous row says otherwise.
        const isMistyped = pitcherTeam === batterTeam && isSamePitcher;
        return {
            pitcherName,
            pitcherTeam: (!isMistyped && pitcherTeam) || (sameTeamRow?.pitcherTeam ?? ''),
            batterName,
            batterTeam: (!isMistyped && batterTeam) || (sameTeamRow?.batterTeam ?? ''),
        };
    };
}

export function isBottomHalf(text: string): boolean {
    return text[0] === 'B' || text[0] === 'b';
}
