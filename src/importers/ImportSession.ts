import isEqual from 'lodash/isEqual';
import type { Database, RecordContext } from '../domain/database';
import { EMPTY_FILE_MAPPING, type CalendarDay, type FileMapping, type ImportMapping } from '../domain/model';
import { createTaskCache, scaleProgress, type Task } from '../domain/task';
import { toKey } from './csv/cells';
import type { CsvText } from './csv/csvText';
import type { ImportDocument } from './openText';
import { groupRows } from './outings/groupRows';
import { planImport, type ImportPlan, type MatchChoices } from './plan/planImport';
import { readRosterTable, type Roster } from './roster/readRoster';
import { readRosterLines } from './roster/readRosterLines';
import type { RowIssue } from './RowIssueLog';
import { inferConventions, resolveConvention, type TableConventions } from './rows/conventions';
import { convertRecords, PITCH_DETAIL_FIELDS } from './rows/convertRecords';
import { readSourceTable, type SourceTable } from './rows/sourceTable';
import { EMPTY_SOURCE, type ImportSource } from './sources/ImportSource';
import { createPitchSource } from './sources/pitchSource';
import { createRosterSource, type RosterChoices } from './sources/rosterSource';
import { inferOurTeam, listPitchingTeams, type PitchingTeam } from './sources/teams';
import { createTransferSource } from './sources/transferSource';

/** Everything that the user can decide on the preview. */
export interface ImportChoices extends MatchChoices, RosterChoices {
    /** Null selects the remembered mapping of these headers. */
    readonly mapping: FileMapping | null;
    /** Null selects the team that the file or the roster points to. */
    readonly teamName: string | null;
    /** The day of a file without dates. */
    readonly defaultDay: CalendarDay;
}

/** A choice without which nothing can be imported. */
export type OpenQuestion = 'columns' | 'dateOrder' | 'speedUnit' | 'team';

/** How a pitch-by-pitch file is being read. */
export interface TableReading {
    readonly table: SourceTable;
    readonly conventions: TableConventions;
    readonly mapping: FileMapping;
    readonly isMappingRemembered: boolean;
    readonly teams: readonly PitchingTeam[];
    readonly teamName: string | null;
}

export interface ImportPreview {
    readonly plan: ImportPlan;
    readonly issues: readonly RowIssue[];
    readonly remarks: readonly string[];
    readonly openQuestion?: OpenQuestion;
    readonly reading?: TableReading;
    readonly roster?: Roster;
}

type SourceReading = Pick<ImportPreview, 'openQuestion' | 'reading' | 'roster'> & { source: ImportSource };

export function createDefaultChoices(today: CalendarDay): ImportChoices {
    return {
        players: new Map(),
        outings: new Map(),
        opponentNames: new Map(),
        role: 'pitcher',
        omitsNonPitchers: false,
        sharedArsenal: [],
        mapping: null,
        teamName: null,
        defaultDay: today,
    };
}

function findStoredMapping({ importMappings }: Database, headers: readonly string[]): ImportMapping | undefined {
    return importMappings.find((mapping) => isEqual(mapping.headers, headers.map(toKey)));
}

function createStoredMapping(
    database: Database,
    headers: readonly string[],
    mapping: FileMapping,
    context: RecordContext
): ImportMapping {
    return { ...mapping, id: findStoredMapping(database, headers)?.id ?? context.createId(), headers: headers.map(toKey) };
}

function findOpenQuestion({ table, conventions, mapping, teams, teamName }: TableReading): OpenQuestion | undefined {
    if (!PITCH_DETAIL_FIELDS.some((field) => field in table.columns)) return 'columns';
    if (!resolveConvention(conventions.dateOrder, mapping.dateOrder)) return 'dateOrder';
    if (!resolveConvention(conventions.speedUnit, mapping.speedUnit)) return 'speedUnit';
    return teams.length > 0 && teamName === null ? 'team' : undefined;
}

/** Previews one document under changing choices. Each stage is repeated only when one of its own inputs has changed. */
export class ImportSession {
    private readonly readTable = createTaskCache(function* (csv: CsvText, columns: FileMapping['columns']) {
        const table = yield* scaleProgress(readSourceTable(csv, columns), 0, 0.85);
        return { table, conventions: yield* scaleProgress(inferConventions(table), 0.85, 1) };
    });

    private readonly readOutings = createTaskCache(function* (...inputs: Parameters<typeof convertRecords>) {
        const { rows, issues } = yield* scaleProgress(convertRecords(...inputs), 0, 0.6);
        const groups = yield* scaleProgress(groupRows(rows), 0.6, 0.95);
        const teams = yield* scaleProgress(listPitchingTeams(groups.games), 0.95, 1);
        return { groups, teams, issues: [...issues, ...groups.issues] };
    });

    private readonly readPitchSource = createTaskCache(createPitchSource);
    private readonly readRosterTable = createTaskCache(readRosterTable);
    private readonly readRosterLines = createTaskCache(readRosterLines);
    private transferSource: ImportSource | undefined;

    constructor(readonly document: ImportDocument) {}

    /** Throws an `ImportError` when the document turns out to be unreadable. */
    *createPreview(database: Database, choices: ImportChoices, context: RecordContext): Task<ImportPreview> {
        const { source, ...details } = yield* scaleProgress(this.readSource(database, choices), 0, 0.8);
        const plan = yield* scaleProgress(planImport(database, source, choices, context), 0.8, 1);
        const headers = details.reading?.table.headers;
        const importMappings = headers && choices.mapping ? [createStoredMapping(database, headers, choices.mapping, context)] : [];
        const changes = { ...plan.changes, upsert: { ...plan.changes.upsert, importMappings } };
        return { ...details, plan: { ...plan, changes }, issues: source.issues, remarks: source.remarks };
    }

    private *readSource(database: Database, choices: ImportChoices): Task<SourceReading> {
        const { document } = this;
        if (document.kind === 'transfer') return { source: (this.transferSource ??= createTransferSource(document.records)) };
        if (document.kind === 'pitches') return yield* this.readPitches(document.csv, database, choices);
        const roster = yield* document.kind === 'rosterLines'
            ? this.readRosterLines(document.text)
            : this.readRosterTable(document.csv);
        return { roster, source: yield* scaleProgress(createRosterSource(roster, choices), 1, 1) };
    }

    private *readPitches(csv: CsvText, database: Database, choices: ImportChoices): Task<SourceReading> {
        const rememberedMapping = findStoredMapping(database, csv.headers);
        const mapping = choices.mapping ?? rememberedMapping ?? EMPTY_FILE_MAPPING;
        const { table, conventions } = yield* scaleProgress(this.readTable(csv, mapping.columns), 0, 0.5);
        const { groups, teams, issues } = yield* scaleProgress(
            this.readOutings(table, conventions, mapping, choices.defaultDay),
            0.5,
            0.9
        );
        const chosenTeam = teams.find(({ name }) => name === choices.teamName);
        const teamName = chosenTeam?.name ?? inferOurTeam(teams, groups.games.length, database.pitchers);
        const reading = { table, conventions, mapping, isMappingRemembered: mapping === rememberedMapping, teams, teamName };
        const openQuestion = findOpenQuestion(reading);
        if (openQuestion) return { reading, openQuestion, source: EMPTY_SOURCE };
        const source = yield* scaleProgress(this.readPitchSource(groups, teamName ?? ''), 0.9, 1);
        return { reading, source: { ...source, issues: [...issues, ...source.issues] } };
    }
}
