import * as fc from 'fast-check';
import Papa from 'papaparse';
import { generateDemoSeason } from '../../../dev/demo/demoSeason';
import { UNBOUNDED_RANGE, type DateRange } from '../../../src/domain/calendar';
import { applyChangeSet, getAllOutingLogs, getOutingLog, type Database } from '../../../src/domain/database';
import { runTask } from '../../../src/domain/task';
import { ALL_OUTINGS_ID, exportParamsSchema, planExport, type ReportKind } from '../../../src/reports/export';
import { createFileName } from '../../../src/reports/fileNames';
import { buildPitchCsv } from '../../../src/reports/pitchCsv';
import { GameBuilder } from '../../builders/GameBuilder';
import { buildHitter, buildPitcher, TEST_TODAY } from '../../builders/records';

const PITCH_HEADER = 'id,paId,bullpenSessionId,pitcherId,seq,type,zone,intendedZone,velocity,result,balls,strikes,createdAt';
const SEASON = generateDemoSeason({ today: TEST_TODAY, gameCount: 4, opponentCount: 2 });
const SUBJECTS: [ReportKind, string][] = [
    ['game', SEASON.games[0]!.id],
    ['game', ALL_OUTINGS_ID],
    ['pitcher', SEASON.pitchers[0]!.id],
    ['hitter', SEASON.hitters[0]!.id],
    ['bullpen', SEASON.bullpenSessions[0]!.id],
    ['bullpen', ALL_OUTINGS_ID],
];

function createPlan(database: Database, kind: ReportKind, subjectId: string, range: DateRange = UNBOUNDED_RANGE) {
    return planExport(database, { kind, subjectId, range, today: TEST_TODAY });
}

function exportCsv(...parameters: Parameters<typeof createPlan>) {
    const { outings, fileNameParts } = createPlan(...parameters);
    const file = runTask(buildPitchCsv(parameters[0], outings, fileNameParts));
    return { ...file, rows: Papa.parse<Record<string, string>>(file.content, { header: true, skipEmptyLines: true }).data };
}

function enableDetails(database: Database) {
    return applyChangeSet(database, { settings: { includesCsvDetails: true } });
}

describe('CSV', () => {
    test("by default it has exactly the Pitch model's columns, with an empty cell for null", () => {
        const { database, gameId, log } = new GameBuilder().recordPitch('ball', { zone: null, velocity: 71.5 });
        const { id, paId, pitcherId, createdAt } = log.pitches[0]!;
        expect(exportCsv(database, 'game', gameId)).toMatchObject({
            fileName: 'Moundside_Game_2027-01-07_vs-Owls.csv',
            content: `${PITCH_HEADER}\r\n${id},${paId},,${pitcherId},1,FB4,,,71.5,ball,0,0,${createdAt}`,
        });
    });

    test('a game with no pitches gives the header alone', () => {
        const { database, gameId } = new GameBuilder();
        expect(exportCsv(database, 'game', gameId).content.trim()).toBe(PITCH_HEADER);
    });

    test('details follow those columns, with the outcome on the last pitch of its appearance', () => {
        const { database, gameId } = new GameBuilder().recordPitch('ball').recordPlays('HR');
        const { content, rows } = exportCsv(enableDetails(database), 'game', gameId);
        expect(content).toContain(`${PITCH_HEADER},pitcherName,hitterName,date,opponent,inning,outcome,`);
        const details = { pitcherName: 'Sam Rivera', hitterName: 'Hitter 1', date: TEST_TODAY, opponent: 'Owls', inning: '1' };
        expect(rows).toMatchObject([
            { ...details, outcome: '', runsOnPlay: '0' },
            { ...details, outcome: 'HR', runsOnPlay: '1' },
        ]);
    });

    test('each report holds exactly its own pitches', () => {
        const logs = Object.values(getAllOutingLogs(SEASON.outings));
        const appearances = new Map(logs.flatMap((log) => log.plateAppearances).map((appearance) => [appearance.id, appearance]));
        for (const [kind, subjectId] of SUBJECTS) {
            const expectedPitches = logs
                .flatMap(({ pitches }) => pitches)
                .filter(({ paId, pitcherId, bullpenSessionId }) => {
                    const { gameId, hitterId } = appearances.get(paId ?? '') ?? {};
                    const ownerId = { game: gameId, pitcher: pitcherId, hitter: hitterId, bullpen: bullpenSessionId }[kind];
                    return subjectId === ALL_OUTINGS_ID ? Boolean(ownerId) : ownerId === subjectId;
                });
            const exportedIds = exportCsv(SEASON, kind, subjectId).rows.map(({ id }) => id);
            expect(exportedIds.sort()).toEqual(expectedPitches.map(({ id }) => id).sort());
        }
    });

    test('the date range limits the outings', () => {
        const { id, date } = SEASON.games[1]!;
        const { rows } = exportCsv(SEASON, 'game', ALL_OUTINGS_ID, { from: date, to: date });
        expect(rows).toHaveLength(getOutingLog(SEASON.outings, id).pitches.length);
        expect(createPlan(SEASON, 'pitcher', SEASON.pitchers[0]!.id, { from: null, to: '2020-01-01' }).buildPdf).toBeNull();
    });

    test.each([
        ['=1+1', "'=1+1"],
        ['@SUM(A1)\nsecond line', "'@SUM(A1)\nsecond line"],
        ['<b>O\'Neil & Sons, "Jr"', '<b>O\'Neil & Sons, "Jr"'],
        ['投手 一', '投手 一'],
    ])('the name %j stays text', (name, expectedText) => {
        const builder = new GameBuilder({
            pitcher: buildPitcher({ name }),
            lineup: [buildHitter({ name })],
            opponent: name,
        }).recordPitch('ball');
        const { rows } = exportCsv(enableDetails(builder.database), 'game', builder.gameId);
        expect(rows).toMatchObject([{ pitcherName: expectedText, hitterName: expectedText, opponent: expectedText }]);
    });
});

test.each(SUBJECTS)('the %s PDF of %s escapes names, and holds notes only when asked', (kind, subjectId) => {
    const name = "<u>O'Neil & Sons";
    const notes = '<script>private</script>';
    const { buildPdf } = createPlan(
        {
            ...SEASON,
            pitchers: SEASON.pitchers.map((pitcher) => ({ ...pitcher, name, teamName: name })),
            hitters: SEASON.hitters.map((hitter) => ({ ...hitter, name, teamName: name })),
            games: SEASON.games.map((game) => ({ ...game, opponent: name, level: name, notes })),
            bullpenSessions: SEASON.bullpenSessions.map((session) => ({ ...session, notes })),
            scoutingNotes: SEASON.scoutingNotes.map((note) => ({ ...note, text: notes })),
        },
        kind,
        subjectId
    );
    const { html } = buildPdf!(true);
    expect(html).toContain('&lt;u&gt;O&#39;Neil &amp; Sons');
    expect(html).toContain('&lt;script&gt;private');
    expect(html).not.toMatch(/<u>|<script/);
    expect(buildPdf!(false).html).not.toContain('private');
});

describe('file names', () => {
    test.each(SUBJECTS)('the PDF and the CSV of a %s export with dates share one name', (kind, subjectId) => {
        const { buildPdf, fileNameParts } = createPlan(SEASON, kind, subjectId, { from: '2026-01-01', to: TEST_TODAY });

        expect(buildPdf!(false).fileName).toBe(createFileName(fileNameParts, 'pdf'));
    });

    test.each([
        ["<b>O'Neil & Sons", 'b-ONeil-Sons'],
        ['../A/B\\C:*?"|', 'A-B-C'],
        ['Jose\u0301 Núñez', 'José-Núñez'],
        ['佐々木\u3000朗希 ⚾🔥', '佐々木-朗希'],
        ['Иван\u202eПетров', 'Иван-Петров'],
    ])('%j becomes %j', (name, expectedPart) => {
        expect(createFileName(['Pitcher', name], 'pdf')).toBe(`Moundside_Pitcher_${expectedPart}.pdf`);
    });

    test('any text gives at most 255 bytes and no reserved character', async () => {
        const property = fc.property(fc.array(fc.string({ unit: 'binary', size: 'medium' })), (parts) => {
            const fileName = createFileName([...parts, '投'.repeat(100)], 'csv');
            expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
            expect(fileName).toMatch(/^Moundside_[^\p{Cc}\p{Cs} <>:"/\\|?*#%.]+\.csv$/u);
        });
        await fc.assert(property, { seed: 1 });
    });
});

test('an invalid export link falls back to the latest game and all dates', () => {
    expect(exportParamsSchema.parse({ report: 'team', from: '2027-02-30', to: ['a'] })).toEqual({
        report: 'game',
        id: null,
        from: null,
        to: null,
    });
});

test('the summary of several games prints no runs for a game without a score', () => {
    const database = applyChangeSet(SEASON, { upsert: { games: [{ ...SEASON.games[0]!, ourRuns: 0, theirRuns: 0 }] } });
    const { html } = createPlan(database, 'game', ALL_OUTINGS_ID).buildPdf!(false);
    expect(html).toContain('No score');
    expect(html).not.toContain('No score 0-0');
});
