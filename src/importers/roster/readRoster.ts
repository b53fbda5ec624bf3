import type { Bats, PitchType } from '../../domain/model';
import type { Task } from '../../domain/task';
import { cleanCell, parseNumber, toKey } from '../csv/cells';
import { visitCsvRows, type CsvText } from '../csv/csvText';
import { parseHand } from '../formats/vocabulary';
import { cleanName } from '../names';
import { RowIssueLog, type RowIssue } from '../RowIssueLog';

const ROSTER_COLUMNS = {
    number: ['Number', '#', 'No', 'Num', 'Jersey', 'Jersey #', 'Jersey Number', 'Uniform'],
    name: ['Name', 'Player', 'Player Name', 'Full Name', 'Pitcher', 'Hitter', 'Batter'],
    firstName: ['First', 'First Name'],
    lastName: ['Last', 'Last Name', 'Surname'],
    bats: ['Bats', 'B'],
    throws: ['Throws', 'T', 'Arm'],
    batsAndThrows: ['B/T', 'Bats/Throws', 'Side', 'Hand'],
    teamName: ['Team', 'Team Name'],
    pitchingVolume: ['#P', 'IP'],
};
type RosterField = keyof typeof ROSTER_COLUMNS;

/** GameChanger's columns that count the pitches of one type. */
const PITCH_TYPE_COLUMNS: Partial<Record<PitchType, string>> = { FB4: 'FB', CUT: 'CT', SL: 'SL', CB: 'CB', CH: 'CH' };

const ROSTER_HEADER_KEYS = new Set(Object.values(ROSTER_COLUMNS).flat().map(toKey));
const FOOTER_LABEL_PATTERN = /^(?:(?:team )?totals?|team|glossary)$/i;

export interface RosterEntry {
    readonly rowNumber: number;
    /** Empty for a player who is known only by his number. */
    readonly name: string;
    readonly jerseyNumber: string;
    readonly teamName: string;
    readonly bats: Bats | null;
    readonly throws: Bats | null;
    readonly arsenal: readonly PitchType[];
    /** Null when the roster has no pitching figures. */
    readonly hasPitched: boolean | null;
}

export interface Roster {
    readonly entries: readonly RosterEntry[];
    readonly issues: readonly RowIssue[];
}

function findColumn(headers: readonly string[], names: readonly string[]): number {
    const headerKeys = headers.map(toKey);
    return names.map((name) => headerKeys.indexOf(toKey(name))).find((index) => index >= 0) ?? -1;
}

export function countRosterHeaders(cells: readonly string[]): number {
    return new Set(cells.map(toKey).filter((key) => ROSTER_HEADER_KEYS.has(key))).size;
}

export function hasNameColumn(headers: readonly string[]): boolean {
    return findColumn(headers, [...ROSTER_COLUMNS.name, ...ROSTER_COLUMNS.lastName, ...ROSTER_COLUMNS.firstName]) >= 0;
}

export function isGameChangerExport(headers: readonly string[]): boolean {
    return ['Last', 'First', 'GP'].every((name) => findColumn(headers, [name]) >= 0);
}

export function* readRosterTable(csv: CsvText): Task<Roster> {
    const columnIndexes = new Map(Object.entries(ROSTER_COLUMNS).map(([field, names]) => [field, findColumn(csv.headers, names)]));
    const typeColumns = (Object.entries(PITCH_TYPE_COLUMNS) as [PitchType, string][]).map(([type, name]) => ({
        type,
        index: findColumn(csv.headers, [name]),
    }));
    const issueLog = new RowIssueLog();
    const entries: RosterEntry[] = [];
    yield* visitCsvRows(csv, issueLog, (cells, rowNumber) => {
        const getCell = (field: RosterField): string => cleanCell(cells[columnIndexes.get(field) ?? -1]);
        const name = cleanName(getCell('name') || `${getCell('firstName')} ${getCell('lastName')}`);
        const jerseyNumber = /^#?(\d{1,3})(?:[.,]0+)?$/.exec(getCell('number'))?.[1] ?? '';
        const isFooter = [cleanCell(cells[0]), getCell('number'), name].some((label) => FOOTER_LABEL_PATTERN.test(label));
        if (isFooter) return issueLog.addRow('excluded', 'Totals or glossary', rowNumber);
        if (name === '' && jerseyNumber === '') return issueLog.addRow('skipped', 'No name or number', rowNumber);
        const [bats = '', throws = bats] = getCell('batsAndThrows').split(/[/-]/);
        entries.push({
            rowNumber,
            name,
            jerseyNumber,
            teamName: cleanName(getCell('teamName')),
            bats: parseHand(getCell('bats') || bats),
            throws: parseHand(getCell('throws') || throws),
            arsenal: typeColumns.filter(({ index }) => parseNumber(cleanCell(cells[index]))).map(({ type }) => type),
            hasPitched: columnIndexes.get('pitchingVolume') === -1 ? null : Boolean(parseNumber(getCell('pitchingVolume'))),
        });
    });
    return { entries, issues: issueLog.listIssues() };
}
