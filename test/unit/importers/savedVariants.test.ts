import Papa from 'papaparse';
import { EMPTY_FILE_MAPPING } from '../../../src/domain/model';
import { MAX_ROW_COUNT, openFileText } from '../../../src/importers/openText';
import { openImportFile } from '../../../src/state/imports/importFiles';
import { buildChart, OWN_CHART, TRACKMAN_BULLPEN, TRACKMAN_GAME } from '../../builders/importFiles';
import { TEST_NOW } from '../../builders/records';
import { createPickedFile } from '../../fakes/testServices';
import { expectValidDatabase, runImport } from './runImport';

const [HEADERS, ...ROWS] = Papa.parse<string[]>(TRACKMAN_GAME.trim()).data;

function mapCells(mapCell: (cell: string) => string, config?: Papa.UnparseConfig) {
    return Papa.unparse(
        [HEADERS, ...ROWS].map((cells) => cells.map(mapCell)),
        config
    );
}

function serializeImport(text: string) {
    let idCount = 0;
    const context = { createId: () => `id${++idCount}`, timestamp: TEST_NOW.toISOString() };
    return JSON.stringify(runImport(text, { teamName: /hawks/i.exec(text)?.[0] }, context).database).toLowerCase();
}

function openBytes(bytes: Uint8Array) {
    return openImportFile(createPickedFile(bytes));
}

const DATE_SPELLINGS = [
    '4/18/26',
    '18/04/2026',
    '18.4.2026',
    '2026/04/18',
    '20260418',
    '18-Apr-26',
    '"Saturday, April 18th, 2026"',
    '46130',
    '2026-04-18 00:00:00',
    '2026年4月18日',
];

test.each([
    ['semicolons and decimal commas', mapCells((cell) => cell.replace(/^(-?\d+)\./, '$1,'), { delimiter: ';' })],
    ['tabs', mapCells(String, { delimiter: '\t' })],
    ['every cell quoted, after a BOM', `\ufeff${mapCells(String, { quotes: true })}`],
    ['upper case', TRACKMAN_GAME.toUpperCase()],
    ['stray spaces', mapCells((cell) => ` ${cell.replace(' ', '\u00a0 ')} `)],
    ['a space after each separator', mapCells(String, { delimiter: ', ', quotes: true })],
    ['decomposed accents', TRACKMAN_GAME.normalize('NFD')],
    ['full-width digits', mapCells((cell) => cell.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit))))],
    ['negative numbers in brackets', mapCells((cell) => cell.replace(/^-(.+)/, '($1)'))],
    ['CR line endings', TRACKMAN_GAME.replaceAll('\n', '\r')],
    ['mixed line endings', TRACKMAN_GAME.replace('\n', '\r\r\n').replace('g1\n', 'g1\r\n')],
    ['title rows', `sep=,\nHawks 2026; exported Monday\n\n${TRACKMAN_GAME}`],
    ['empty rows', TRACKMAN_GAME.replaceAll('\n', '\n\n , ,\n')],
    ['a repeated header', Papa.unparse([HEADERS, ...ROWS.slice(0, 4), HEADERS, ...ROWS.slice(4)])],
    ['a totals row', `${TRACKMAN_GAME}Totals,,,,,,,,,,,,,,,,,,,,2,1\n`],
    ['reversed rows', Papa.unparse([HEADERS, ...[...ROWS].reverse()])],
    ['reversed columns', Papa.unparse([HEADERS, ...ROWS].map((cells) => [...cells].reverse()))],
    [
        'empty columns under repeated headers',
        Papa.unparse([['pitcher', 'date', ...HEADERS], ...ROWS.map((cells) => ['NA', 'NA', ...cells])]),
    ],
    ['one mistyped half-inning', TRACKMAN_GAME.replace('1,Top,0,0,1', '1,Bottom,0,0,1')],
    ['its rows pasted twice', TRACKMAN_GAME + TRACKMAN_GAME],
    ['times that Excel cut to minutes and seconds', TRACKMAN_GAME.replace(/13:(\d\d:\d\d\.\d)0/g, '$1')],
    [
        'long notes with line breaks',
        Papa.unparse([[...HEADERS, 'Notes'], ...ROWS.map((cells) => [...cells, 'a "b",\n'.repeat(12_000)])]),
    ],
    ...DATE_SPELLINGS.map((date) => [`the date ${date}`, TRACKMAN_GAME.replaceAll('2026-04-18', date)]),
])('a file with %s gives the records of the clean file', (_description, text) => {
    expect(serializeImport(text)).toBe(serializeImport(TRACKMAN_GAME));
});

describe('ambiguity', () => {
    const buildBullpen = (date: string, speeds: number[], speedHeader = 'Velo') =>
        [`Date,Pitcher,Type,${speedHeader}`, ...speeds.map((speed) => `${date},Sam Lee,FB,${speed}`)].join('\n');

    test('an unknown chart whose dates allow both orders imports nothing until the user chooses', () => {
        const text = buildBullpen('4/5/26', [70]);
        expect(runImport(text)).toMatchObject({ openQuestion: 'dateOrder', pitches: [] });
        const { database } = runImport(text, { mapping: { ...EMPTY_FILE_MAPPING, dateOrder: 'dayFirst' } });
        expect(database.bullpenSessions[0].date).toBe('2026-05-04');
    });

    test('one date that allows a single order settles the others', () => {
        const { database } = runImport(`${buildBullpen('4/5/26', [70])}\n25/5/26,Sam Lee,FB,71`);
        expect(database.bullpenSessions.map(({ date }) => date)).toEqual(['2026-05-04', '2026-05-25']);
    });

    test('a known format preselects its usual order and still shows the choice', () => {
        const { database, reading } = runImport(buildChart([{ Date: '4/5/26' }]));
        expect([database.games[0].date, reading?.conventions.dateOrder.isCertain]).toEqual(['2026-04-05', false]);
    });

    test('speeds that suit both units are asked about, unless the header names one', () => {
        expect(runImport(buildBullpen('2026-04-05', [98, 104])).openQuestion).toBe('speedUnit');
        expect(runImport(buildBullpen('2026-04-05', [98], 'Speed (km/h)')).pitches[0].velocity).toBe(60.9);
        expect(runImport(buildBullpen('2026-04-05', [105, 128])).pitches[0].velocity).toBe(65.2);
    });

    test('a chart without dates takes the chosen day', () => {
        const { database, reading } = runImport('Pitcher,Type,Velo\nSam Lee,FB,70', { defaultDay: '2026-02-03' });
        expect([database.bullpenSessions[0].date, reading?.conventions.hasDates]).toEqual(['2026-02-03', false]);
    });
});

test('a coach’s corrections to his own chart apply, and are remembered for his next file', async () => {
    const mapping = {
        ...EMPTY_FILE_MAPPING,
        columns: { pitcher: 1 },
        types: { hook: 'CB' },
        results: { hack: 'swingingStrike' },
        dateOrder: 'monthFirst',
        locationScheme: 'pitcherView',
    } as const;
    const first = runImport(OWN_CHART, { mapping });
    expect(first.pitches.map(({ type, result, zone, balls, strikes }) => `${balls}-${strikes} ${type} ${zone} ${result}`)).toEqual([
        '0-0 FB4 11 ball',
        '1-0 CB 7 calledStrike',
        '1-1 CB 12 swingingStrike',
        '1-2 FB4 2 inPlay',
        '0-0 FB4 5 inPlay',
    ]);
    expect(first.appearances).toMatchObject([{ outcome: 'out' }, { outcome: '1B', outsStart: 1 }]);
    expect(first.database.hitters).toMatchObject([{ name: '#12', jerseyNumber: '12' }, { name: 'Ben Ortiz' }]);
    await expectValidDatabase(first.database);

    const second = runImport(OWN_CHART.replaceAll('4/5/26', '4/9/26'), { database: first.database });
    expect(second.database).toMatchObject({
        pitchers: [{ name: 'Sam Lee' }],
        games: [{}, { date: '2026-04-09' }],
        importMappings: [mapping],
    });
    expect(second.pitches[7]).toMatchObject({ type: 'CB', result: 'swingingStrike', zone: 12 });
});

describe('input that cannot be read', () => {
    test.each([
        ['an unreadable date', TRACKMAN_BULLPEN.replace('2026-01-28', '2026-02-30'), '“2026-02-30” is not a full date'],
        ['shifted cells', TRACKMAN_BULLPEN.replace('80.71', '80,71'), 'More cells than there are column headings'],
    ])('a row with %s is skipped and named', (_description, text, reason) => {
        expect(runImport(text).issues[0]).toEqual({ effect: 'skipped', reason, rowCount: 1, rowNumbers: [2] });
    });

    test.each([
        ['an empty file', Buffer.from(' \n'), /empty/],
        ['prose', Buffer.from('Dear coach\nSee you on Saturday'), /No column headings/],
        ['UTF-16', Buffer.from(`\ufeff${TRACKMAN_GAME}`, 'utf16le'), /CSV UTF-8/],
        ['accented names in Latin-1', Buffer.from(TRACKMAN_GAME, 'latin1'), /CSV UTF-8/],
        ['a result with a Latin-1 space', Buffer.from(buildChart([{ PitchResult: 'Ball\u00a0' }]), 'latin1'), /CSV UTF-8/],
        ['chart headers in Latin-1', Buffer.from('Pitcher,Type,Résultat\nSam Lee,FB,Ball', 'latin1'), /CSV UTF-8/],
        ['an unclosed quote', Buffer.from(TRACKMAN_BULLPEN.replace('Slider', '"Slider')), /Row 3 has a stray quotation mark/],
        ['a full backup', Buffer.from('{"schemaVersion":1}'), /full backup.*Settings/],
        ['truncated JSON', Buffer.from('{"kind":"moundside.tra'), /cut short/],
    ])('%s is refused with its cause', async (_description, bytes, message) => {
        await expect(openBytes(bytes).then(runImport)).rejects.toThrow(message);
    });

    test('a file over 50 MB is refused before it is read', async () => {
        const readBytes = jest.fn();
        await expect(openImportFile({ fileName: 'season.csv', sizeBytes: 53_000_000, readBytes })).rejects.toThrow(
            /limit is 50 MB/
        );
        expect(readBytes).not.toHaveBeenCalled();
    });

    test('the row limit admits 200,000 rows and refuses one more', () => {
        const text = `Pitcher,Type\n${'Lee,FB\n\n'.repeat(MAX_ROW_COUNT)}`;
        expect(openFileText(text).kind).toBe('pitches');
        expect(() => openFileText(`${text}Lee,FB`)).toThrow('more than 200,000 rows');
    });
});
