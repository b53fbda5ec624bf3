import type { PitchField } from '../formats/PitchFormat';
import { createNameUnifier } from '../names';
import type { TableConventions } from './conventions';
import type { PitchRow } from './PitchRow';
import type { SourceRecord, SourceTable } from './sourceTable';

type Participants = Pick<PitchRow, 'pitcherName' | 'pitcherTeam' | 'batterName' | 'batterTeam'>;

/** Returns a reader of the names in a record. A name has the same spelling in every record. */
export function createParticipantReader(
    { getCell, records }: SourceTable,
    { playerNameRole }: TableConventions
): (record: SourceRecord) => Participants {
    const unifyPlayerName = createNameUnifier();
    const unifyTeamName = createNameUnifier();
    let teamsByPitcher: Map<string, string> | undefined;

    function readPlayerName(record: SourceRecord, role: 'pitcher' | 'batter'): string {
        return unifyPlayerName((role === playerNameRole && getCell(record, 'playerName')) || getCell(record, role));
    }

    function readTeam(record: SourceRecord, field: PitchField, topField: PitchField, bottomField: PitchField): string {
        const half = getCell(record, 'inningHalf');
        return unifyTeamName(getCell(record, field) || (half && getCell(record, /^t/i.test(half) ? topField : bottomField)));
    }

    /** Looks up the team of a pitcher in his other rows. */
    function findPitcherTeam(record: SourceRecord): string {
        teamsByPitcher ??= new Map(
            records
                .filter((other) => getCell(other, 'pitcherTeam') !== '')
                .map((other) => [getCell(other, 'pitcher'), getCell(other, 'pitcherTeam')])
        );
        return unifyTeamName(teamsByPitcher.get(getCell(record, 'pitcher')) ?? '');
    }

    return (record) => ({
        pitcherName:
            readPlayerName(record, 'pitcher') ||
            unifyPlayerName(`${getCell(record, 'pitcherFirstName')} ${getCell(record, 'pitcherLastName')}`),
        pitcherTeam: readTeam(record, 'pitcherTeam', 'homeTeam', 'awayTeam') || findPitcherTeam(record),
        batterName: readPlayerName(record, 'batter'),
        batterTeam: readTeam(record, 'batterTeam', 'awayTeam', 'homeTeam'),
    });
}
